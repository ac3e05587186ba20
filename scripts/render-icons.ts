import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

import { PALETTES } from '@/constants/theme';

type IconSpec = { fileName: string; size: number; markScale: number; cornerRadius?: number };

// An icon with a `cornerRadius` has the navy background; the others are transparent.
const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', size: 1024, markScale: 1.1, cornerRadius: 0 },
  // Android masks everything outside the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.72 },
  { fileName: 'mark.png', size: 720, markScale: 1.2 },
  { fileName: 'notification-icon.png', size: 96, markScale: 1.5 },
  { fileName: 'favicon.png', size: 96, markScale: 1.3, cornerRadius: 240 },
];

const markSvg = await readFile('assets/mark.svg', 'utf8');

for (const { fileName, size, markScale, cornerRadius } of ICON_SPECS) {
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="1024" height="1024" rx="${cornerRadius}" fill="${PALETTES.dark.canvas}"/>`;
  const transform = `translate(512 512) scale(${markScale}) translate(-512 -512)`;
  const iconSvg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    ${background}<g transform="${transform}">${markSvg}</g></svg>`;
  await sharp(Buffer.from(iconSvg)).resize(size).png().toFile(`assets/${fileName}`);
}
