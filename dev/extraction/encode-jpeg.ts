import { once } from 'es-toolkit';

const getEncoder = once(() => new window.Worker('/encode-jpeg.worker.js'));

/** Encoding takes about as long as rendering a page, so it runs in a worker. */
export async function encodeJpeg(canvas: HTMLCanvasElement): Promise<Blob> {
  const bitmap = await createImageBitmap(canvas);
  const { port1: replyPort, port2: workerPort } = new MessageChannel();
  return new Promise((resolve, reject) => {
    replyPort.addEventListener('message', ({ data }) => {
      replyPort.close();
      if (data instanceof Blob) resolve(data);
      else reject(data);
    });
    replyPort.start();
    getEncoder().postMessage(bitmap, [bitmap, workerPort]);
  });
}
