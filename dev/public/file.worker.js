// The worker of `dev/extraction/file-worker.ts`. It replies with `{ result }` or `{ error }`.
const JPEG_QUALITY = 0.8;

const commands = {
  encodeJpeg({ bitmap }) {
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    canvas.getContext('bitmaprenderer').transferFromImageBitmap(bitmap);
    return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  },

  async writeFile({ directory, path, fileUri }) {
    const [fileHandle, bytes] = await Promise.all([
      directory.getFileHandle(path, { create: true }),
      fetch(fileUri).then((response) => response.arrayBuffer()),
    ]);
    const file = await fileHandle.createSyncAccessHandle();
    try {
      file.truncate(file.write(bytes));
    } finally {
      file.close();
    }
  },
};

self.addEventListener('message', async ({ data, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({ result: await commands[data.command](data) });
  } catch (error) {
    replyPort.postMessage({ error });
  }
});
