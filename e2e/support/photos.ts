import type { Locator, Page } from '@playwright/test';

interface HairPhotoOptions {
  /** Selects the background and the curls. */
  seed?: number;
  width?: number;
  height?: number;
}

/** Taps `trigger` and answers the photo picker that it opens. */
export async function choosePhotos(trigger: Locator, photos: Buffer[]) {
  const chooserPromise = trigger.page().waitForEvent('filechooser');
  await trigger.tap();
  const chooser = await chooserPromise;
  await chooser.setFiles(
    photos.map((buffer, index) => ({ name: `photo-${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** Returns a JPEG of curly hair seen from behind. */
export async function createHairPhoto(
  page: Page,
  { seed = 1, width = 900, height = 1200 }: HairPhotoOptions = {},
) {
  const dataUrl = await page.evaluate(drawHairPhoto, { seed, width, height });
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

// Runs in the page, so it can use nothing else from this module.
function drawHairPhoto({ seed, width, height }: Required<HairPhotoOptions>) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.scale(width / 300, height / 400);

  let randomState = seed * 7919 + 1;
  function generateRandom() {
    randomState = (randomState * 48271) % 2147483647;
    return randomState / 2147483647;
  }

  function fillEllipse(color: string, centerY: number, radiusX: number, radiusY: number) {
    context.fillStyle = color;
    context.beginPath();
    context.ellipse(150, centerY, radiusX, radiusY, 0, 0, 2 * Math.PI);
    context.fill();
  }

  function drawCurl() {
    const angle = generateRandom() * 2 * Math.PI;
    const distance = Math.sqrt(generateRandom());
    const x = 150 + Math.cos(angle) * distance * 100;
    const y = 150 + Math.sin(angle) * distance * 108;
    const radius = 2.5 + generateRandom() * 3;
    context.strokeStyle = `hsl(22 42% ${7 + generateRandom() ** 2 * 30}%)`;
    context.lineWidth = 0.7 + generateRandom();
    context.beginPath();
    for (let phase = 0; phase < 26; phase += 0.4) {
      context.lineTo(
        x + Math.cos(phase) * radius + (phase * (x - 150)) / 160,
        y + Math.sin(phase) * radius * 0.7 + phase * 1.3,
      );
    }
    context.stroke();
  }

  context.fillStyle = `hsl(${(seed * 47) % 360} 28% 84%)`;
  context.fillRect(0, 0, 300, 400);
  fillEllipse('#8a5a3c', 300, 32, 70);
  fillEllipse('#f6f1ea', 410, 140, 92);
  fillEllipse('#1c110b', 165, 102, 114);
  for (let curlIndex = 0; curlIndex < 1500; curlIndex += 1) drawCurl();
  return canvas.toDataURL('image/jpeg', 0.85);
}
