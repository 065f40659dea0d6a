import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { colors } from '@/constants/colors';

import { chromiumOptions, installChromiumIfMissing } from './chromium';
import { script } from './script';

function drawing(name: 'mark' | 'wordmark', widthPercent: number): string {
  const svg = readFileSync(`assets/brand/${name}.svg`, 'utf8');
  return `<div style="display: grid; width: ${widthPercent}%">${svg}</div>`;
}

const CENTRED = `height: 100vh; display: flex; flex-direction: column; gap: 2vh;
  align-items: center; justify-content: center;`;
const CREAM = `color: ${colors.page};`;
const TILE = `${CREAM} background: linear-gradient(160deg, ${colors.crimson} 30%, ${colors.crimsonDeep});`;

const SQUARE = { style: TILE, content: drawing('mark', 72) };
const ROUNDED = { ...SQUARE, style: `${TILE} border-radius: 22%` };

// Android keeps a circle: 61% of the adaptive icon's width, and 80% of a splash or a maskable icon.
const IMAGES = [
  { name: 'assets/images/icon', size: 1024, ...SQUARE },
  { name: 'assets/images/adaptive-icon', size: 1024, style: CREAM, content: drawing('mark', 48) },
  { name: 'assets/images/favicon', size: 96, ...ROUNDED, content: drawing('mark', 80) },
  {
    name: 'assets/images/splash',
    size: 1024,
    style: `color: ${colors.crimson}`,
    content: drawing('mark', 36) + drawing('wordmark', 46),
  },
  { name: 'public/icons/icon-192', size: 192, ...ROUNDED },
  { name: 'public/icons/icon-512', size: 512, ...ROUNDED },
  { name: 'public/icons/maskable-512', size: 512, style: TILE, content: drawing('mark', 60) },
  { name: 'public/icons/apple-touch-icon', size: 180, ...SQUARE },
];

script(async () => {
  installChromiumIfMissing();
  const browser = await chromium.launch(chromiumOptions());
  try {
    for (const { name, size, style, content } of IMAGES) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(`<body style="margin: 0"><div style="${CENTRED} ${style}">${content}`);
      await page.screenshot({ path: `${name}.png`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
});
