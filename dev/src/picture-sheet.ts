/**
 * Renders every picture, captioned, to docs/images/pictures.png.
 * Usage: npm run picture-sheet
 */

import { getDrawing } from '@catch/app/src/pictures/registry';
import { colours, sizes } from '@catch/app/src/ui/theme';
import { PICTURE_NAMES } from '@catch/domain/pictures';
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { getLaunchOptions } from './chromium';
import { renderDrawingSvg } from './drawing-svg';

const OUTPUT_PATH = fileURLToPath(new URL('../../docs/images/pictures.png', import.meta.url));

const STYLESHEET = `
  body { margin: 0; padding: 4px 20px 20px; background: ${colours.sand}; }
  h2 { margin: 16px 0 8px; color: ${colours.sea}; font: bold 16px sans-serif; }
  .grid { display: grid; grid-template-columns: repeat(10, 1fr); gap: 6px; }
  figure { margin: 0; padding: 8px 0; border-radius: ${sizes.radius}px; text-align: center; }
  figure { background: ${colours.surface}; color: ${colours.ink}; font: 11px sans-serif; }
  .silhouette svg { filter: brightness(0); }
`;

function renderFigure(name: string): string {
  const svg = renderDrawingSvg(getDrawing(name), sizes.picture);
  return `<figure>${svg}<figcaption>${name}</figcaption></figure>`;
}

function renderSection(title: string, names: readonly string[], className = ''): string {
  return `<h2>${title}</h2><div class="grid ${className}">${names.map(renderFigure).join('')}</div>`;
}

function renderSheet(): string {
  return [
    `<!doctype html><style>${STYLESHEET}</style>`,
    renderSection('Species', PICTURE_NAMES.species),
    renderSection('Gears', PICTURE_NAMES.gear),
    renderSection('Boats', PICTURE_NAMES.boat),
    renderSection('Habitats', PICTURE_NAMES.habitat),
    renderSection('Questions and answers', PICTURE_NAMES.question),
    renderSection('Species in silhouette', PICTURE_NAMES.species, 'silhouette'),
  ].join('');
}

const browser = await chromium.launch(getLaunchOptions());
try {
  const page = await browser.newPage({
    viewport: { width: 1000, height: 600 },
  });
  await page.setContent(renderSheet());
  await page.screenshot({ path: OUTPUT_PATH, fullPage: true });
  console.log(`Wrote ${OUTPUT_PATH}`);
} finally {
  await browser.close();
}
