// The worker of `dev/extraction/encode-jpeg.ts`. It replies with a Blob or an Error.
const JPEG_QUALITY = 0.8;

self.addEventListener('message', async ({ data: bitmap, ports: [replyPort] }) => {
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('bitmaprenderer').transferFromImageBitmap(bitmap);
  const encoding = canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  replyPort.postMessage(await encoding.catch((error) => error));
});
