import { once } from 'es-toolkit';

const WORKER_URL = '/file.worker.js';

// Encoding and writing a page take longer than rendering it, so each has its own thread.
const getEncoder = once(() => new window.Worker(WORKER_URL));
const getWriter = once(() => new window.Worker(WORKER_URL));

export function encodeJpeg(bitmap: ImageBitmap): Promise<Blob> {
  return runCommand(getEncoder(), { command: 'encodeJpeg', bitmap }, [bitmap]);
}

export function writeFile(
  directory: FileSystemDirectoryHandle,
  path: string,
  fileUri: string,
): Promise<void> {
  return runCommand(getWriter(), { command: 'writeFile', directory, path, fileUri });
}

function runCommand<Result>(
  worker: Worker,
  message: object,
  transfer: Transferable[] = [],
): Promise<Result> {
  const { port1: replyPort, port2: workerPort } = new MessageChannel();
  return new Promise((resolve, reject) => {
    replyPort.addEventListener('message', ({ data: { result, error } }) => {
      replyPort.close();
      if (error) reject(error);
      else resolve(result);
    });
    replyPort.start();
    worker.postMessage(message, [...transfer, workerPort]);
  });
}
