import { readFileSync, writeFileSync } from 'node:fs';

import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const Y4M_HEADER = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
const NEUTRAL_CHROMA = 128;
const BLACK_LUMA = 16;
const WHITE_LUMA = 235;
const PIXELS_PER_MODULE = 4;
const BAR_HEIGHT = 200;

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm')).buffer,
  },
});

export type FakeCamera = ReturnType<typeof createFakeCamera>;

/** Chromium reads every frame from `videoPath`, so rewriting the file changes the picture. */
export function createFakeCamera(videoPath: string) {
  writeFileSync(videoPath, encodeFrame(calculateBottleLuma));

  function showFrame(calculateLuma: (x: number, y: number) => number) {
    // Truncating the file would fail a read that is in progress.
    writeFileSync(videoPath, encodeFrame(calculateLuma), { flag: 'r+' });
  }

  return {
    chromiumArgs: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
    /** Shows an EAN-8, UPC-A or EAN-13 code until `hideBarcode` or the end of the test. */
    async showBarcode(barcode: string) {
      const modules = await encodeBarcode(barcode);
      showFrame((x, y) => {
        const index = Math.floor((x - FRAME_WIDTH / 2) / PIXELS_PER_MODULE + modules.length / 2);
        const isBar = modules[index] === 0 && Math.abs(y - FRAME_HEIGHT / 2) < BAR_HEIGHT / 2;
        return isBar ? BLACK_LUMA : WHITE_LUMA;
      });
    },
    hideBarcode: () => showFrame(calculateBottleLuma),
  };
}

/** Returns one byte for each module: 0 for a bar, 255 for a space. */
async function encodeBarcode(barcode: string) {
  const { symbol, error } = await (barcode.length === 8
    ? writeBarcode(barcode, { format: 'EAN8' })
    : writeBarcode(barcode.padStart(13, '0'), { format: 'EAN13' }));
  if (error) throw new Error(`Cannot encode barcode ${barcode}: ${error}`);
  return symbol.data.subarray(0, symbol.width);
}

/** A shaded cylinder on a dark gradient. */
function calculateBottleLuma(x: number, y: number) {
  const radius = y < 110 ? 28 : 66;
  const offset = (x - FRAME_WIDTH / 2) / radius;
  const isBottle = y > 70 && Math.abs(offset) < 1;
  return isBottle ? 70 + 80 * Math.sqrt(1 - offset ** 2) : 60 - y / 16;
}

function encodeFrame(calculateLuma: (x: number, y: number) => number) {
  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT).map((_, index) =>
    calculateLuma(index % FRAME_WIDTH, Math.floor(index / FRAME_WIDTH)),
  );
  const chroma = Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA);
  return Buffer.concat([Buffer.from(Y4M_HEADER), luma, chroma]);
}
