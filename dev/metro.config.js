const { cpSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Skia and the barcode decoder load these from a CDN unless the preview serves them.
const WASM_FILES = [
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
];
for (const file of WASM_FILES) {
  cpSync(file, path.join(__dirname, 'public', path.basename(file)));
}

const config = getDefaultConfig(__dirname);
config.watchFolders = ['assets', 'node_modules', 'src'].map((directory) =>
  path.join(__dirname, '..', directory),
);

module.exports = config;
