import { once } from 'es-toolkit';

// Encoding and writing a page take longer than rendering it, so both run off the main thread.
const getWorker = once(() => new window.Worker('/file.worker.js'));

export async function encodeJpeg(canvas: HTMLCanvasElement): Promise<Blob> {
  const bitmap = await createImageBitmap(canvas);
  return runCommand({ command: 'encodeJpeg', bitmap }, [bitmap]);
}

export function writeFile(
  directory: FileSystemDirectoryHandle,
  path: string,
  fileUri: string,
): Promise<void> {
  return runCommand({ command: 'writeFile', directory, path, fileUri });
}

function runCommand<Result>(message: object, transfer: Transferable[] = []): Promise<Result> {
  const { port1: replyPort, port2: workerPort } = new MessageChannel();
  return new Promise((resolve, reject) => {
    replyPort.addEventListener('message', ({ data: { result, error } }) => {
      replyPort.close();
      if (error) reject(error);
      else resolve(result);
    });
    replyPort.start();
    getWorker().postMessage(message, [...transfer, workerPort]);
  });
}
