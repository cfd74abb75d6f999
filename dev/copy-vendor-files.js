// Copies the browser's OCR and PDF libraries to where Expo serves them, so that no CDN is needed.
const fs = require('node:fs');
const path = require('node:path');

const FILES_BY_PACKAGE = {
  'tesseract.js': ['dist/tesseract.min.js', 'dist/worker.min.js'],
  'tesseract.js-core': ['tesseract-core-simd-lstm.wasm.js'],
  '@tesseract.js-data/eng': ['4.0.0_best_int/eng.traineddata.gz'],
  'pdfjs-dist': [
    'legacy/build/pdf.min.mjs',
    'legacy/build/pdf.worker.min.mjs',
    'standard_fonts',
    'cmaps',
    'wasm',
  ],
};

const outputDirectory = path.join(__dirname, 'public', 'vendor');

for (const [packageName, files] of Object.entries(FILES_BY_PACKAGE)) {
  const packageDirectory = path.dirname(require.resolve(`${packageName}/package.json`));
  for (const file of files) {
    fs.cpSync(path.join(packageDirectory, file), path.join(outputDirectory, path.basename(file)), {
      recursive: true,
    });
  }
}
