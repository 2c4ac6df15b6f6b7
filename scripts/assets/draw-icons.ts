import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import colors from '../../constants/colors.json';

const OUTPUT_DIRECTORY = 'assets/images';
const { seal: SEAL_COLOR, background: PAPER_COLOR } = colors.light;

// The drawings use a 100-unit canvas centered on the origin.
function drawCharacter(color: string, fontSize: number): string {
  return `<text y="${fontSize * 0.37}" font-size="${fontSize}" text-anchor="middle" fill="${color}">登</text>`;
}

function drawFramedCharacter(color: string, size: number): string {
  const frame = `<rect x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}" rx="${size * 0.17}" fill="none" stroke="${color}" stroke-width="${size * 0.028}"/>`;
  return frame + drawCharacter(color, size * 0.72);
}

function drawBackground(cornerRadius: number): string {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${SEAL_COLOR}"/>`;
}

/** Android may crop an adaptive icon to a circle of 61% of its width; a rounded frame of this size fits inside. */
const ADAPTIVE_FRAME_SIZE = 46;

const IMAGES = [
  { name: 'icon', width: 1024, body: drawBackground(0) + drawFramedCharacter(PAPER_COLOR, 80) },
  { name: 'adaptive-icon', width: 1024, body: drawFramedCharacter(PAPER_COLOR, ADAPTIVE_FRAME_SIZE) },
  { name: 'monochrome-icon', width: 1024, body: drawFramedCharacter('white', ADAPTIVE_FRAME_SIZE) },
  // Android crops the splash icon to a circle too.
  {
    name: 'splash-icon',
    width: 1024,
    body: `<g transform="scale(0.76)">${drawBackground(20)}${drawFramedCharacter(PAPER_COLOR, 84)}</g>`,
  },
  { name: 'notification-icon', width: 96, body: drawCharacter('white', 92) },
];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { name, width, body } of IMAGES) {
  const image = new Resvg(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${body}</svg>`, {
    fitTo: { mode: 'width', value: width },
    font: { fontFiles: ['assets/fonts/NotoSerifSC-SemiBold.ttf'], loadSystemFonts: false },
  });
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), image.render().asPng());
}
