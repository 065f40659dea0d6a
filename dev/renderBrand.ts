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

// Android keeps a circle: 61% of the adaptive icon's width, and 80% of the splash's.
const PICTURES = [
  { name: 'icon', size: 1024, style: TILE, content: drawing('mark', 72) },
  { name: 'adaptive-icon', size: 1024, style: CREAM, content: drawing('mark', 48) },
  { name: 'favicon', size: 96, style: `${TILE} border-radius: 22%`, content: drawing('mark', 80) },
  {
    name: 'splash',
    size: 1024,
    style: `color: ${colors.crimson}`,
    content: drawing('mark', 36) + drawing('wordmark', 46),
  },
];

script(async () => {
  installChromiumIfMissing();
  const browser = await chromium.launch(chromiumOptions());
  try {
    for (const { name, size, style, content } of PICTURES) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(`<body style="margin: 0"><div style="${CENTRED} ${style}">${content}`);
      await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
});
