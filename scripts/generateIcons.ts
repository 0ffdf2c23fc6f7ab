// Renders the PNG files in assets/images/ from assets/logo.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

type Icon = { fileName: string; sizePx: number; logoScale: number; background?: string; isMask?: boolean };

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');

const ICONS: Icon[] = [
  // The App Store rejects an icon with transparency.
  { fileName: 'icon.png', sizePx: 1024, logoScale: 0.66, background: 'linear-gradient(#FFFFFF, #DCFCE7)' },
  // Android's launcher masks may crop everything outside the central circle of 66/108 of the canvas.
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: 0.47 },
  { fileName: 'monochrome-icon.png', sizePx: 1024, logoScale: 0.47, isMask: true },
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 0.92, isMask: true },
  { fileName: 'splash-icon.png', sizePx: 1024, logoScale: 1 },
];

// Android reads only the alpha channel of a themed or notification icon. This filter paints the logo white
// and derives alpha from the red channel, which cuts the white pulse line out of the green shape.
const MASK_FILTER = `
  <svg width="0" height="0"><filter id="mask" color-interpolation-filters="sRGB">
    <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  -1.2 0 0 1.2 0" />
    <feComposite in2="SourceAlpha" operator="in" />
  </filter></svg>`;

function buildIconHtml({ sizePx, logoScale, background = 'none', isMask }: Icon, logoUrl: string): string {
  return `
    <body style="margin: 0; height: 100vh; display: flex; align-items: center; justify-content: center; background: ${background}">
      ${MASK_FILTER}
      <img src="${logoUrl}" width="${Math.round(sizePx * logoScale)}" style="filter: ${isMask ? 'url(#mask)' : 'none'}" />
    </body>`;
}

async function generateIcons(): Promise<void> {
  const logoUrl = `data:image/svg+xml;base64,${readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'base64')}`;
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(buildIconHtml(icon, logoUrl));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, 'images', icon.fileName),
        omitBackground: icon.background === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
