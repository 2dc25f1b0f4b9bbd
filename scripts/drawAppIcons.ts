// Draws assets/icon.png and assets/mark.png (splash and adaptive icon) from the app's own whistle.
import { chromium } from '@playwright/test';
import { WHISTLE } from '../src/shared/styles/drawings';
import { colors } from '../src/shared/styles/theme';
import { chromiumOptions } from './chromium';

const picture = (ground: string, ink: string, margin: number) => `
  <body style="margin:0;background:${ground}">
    <svg style="display:block" viewBox="${0.5 - margin} ${-margin} ${24 + 2 * margin} ${24 + 2 * margin}">
      <path d="${WHISTLE}" fill="none" stroke="${ink}" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>
  </body>`;

async function main() {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  await page.setContent(picture(colors.lime, colors.page, 4));
  await page.screenshot({ path: 'assets/icon.png' });
  await page.setContent(picture('transparent', colors.lime, 9));
  await page.screenshot({ path: 'assets/mark.png', omitBackground: true });
  await browser.close();
}

void main();
