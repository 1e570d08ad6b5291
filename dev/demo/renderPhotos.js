// Renders the demo photos: `node dev/demo/renderPhotos.js`.
//
// drawings/<category>.svg holds several drawings, each framed by a <view> and coloured through CSS
// variables. Each view of each palette in drawings/palettes.json becomes
// photos/<category>/<palette>-<view>.webp. The output is committed, so seeding needs no browser.
const fs = require('node:fs/promises');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const palettesByCategory = require('./drawings/palettes.json');
const { findChromium } = require('../harness/chromium');

const OUTPUT_DIRECTORY = path.join(__dirname, 'photos');
const OUTPUT_FORMAT = { sizePx: 1600, quality: 0.7 };

/** Runs in the page. Returns one view of `svgSource` as base64 WebP. */
async function renderView({ svgSource, viewId, colors, sizePx, quality }) {
  const svg = new DOMParser().parseFromString(svgSource, 'image/svg+xml').documentElement;
  svg.setAttribute('viewBox', svg.querySelector(`view#${viewId}`).getAttribute('viewBox'));
  Object.entries(colors).forEach(([name, color]) => svg.style.setProperty(`--${name}`, color));

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg.outerHTML)}`;
  await image.decode();

  const canvas = Object.assign(document.createElement('canvas'), { width: sizePx, height: sizePx });
  canvas.getContext('2d', { alpha: false }).drawImage(image, 0, 0, sizePx, sizePx);
  return canvas.toDataURL('image/webp', quality).split(',')[1];
}

async function renderCategory(page, category, palettes) {
  const svgSource = await fs.readFile(path.join(__dirname, 'drawings', `${category}.svg`), 'utf8');
  const directory = path.join(OUTPUT_DIRECTORY, category);
  await fs.mkdir(directory, { recursive: true });

  for (const [paletteName, { views, colors }] of Object.entries(palettes)) {
    for (const viewId of views) {
      const webp = await page.evaluate(renderView, { svgSource, viewId, colors, ...OUTPUT_FORMAT });
      await fs.writeFile(path.join(directory, `${paletteName}-${viewId}.webp`), webp, 'base64');
    }
  }
}

async function renderPhotos() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await fs.rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
    for (const [category, palettes] of Object.entries(palettesByCategory)) {
      await renderCategory(page, category, palettes);
    }
  } finally {
    await browser.close();
  }
}

renderPhotos();
