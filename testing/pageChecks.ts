import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

const smallTargets = (page: Page) =>
  page
    .locator('button, input, textarea, [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => {
          const { width, height } = control.getBoundingClientRect();
          return Math.min(width, height) < 43.5;
        })
        .map((control) => `under 44 points: ${control.ariaLabel ?? control.textContent}`),
    );

/** Text cut off at the side. A name may end in an ellipsis and a row of chips may scroll; an amount may not. */
const clippedText = (page: Page) =>
  page
    .locator('[dir=auto]:not(input, textarea, [aria-hidden], [role=img] *)')
    .filter({ visible: true })
    .evaluateAll((texts) =>
      texts
        .filter((text) => {
          const style = getComputedStyle(text);
          const mayShorten = style.textOverflow === 'ellipsis' && !/^\$/.test(text.textContent);
          if (text.scrollWidth > text.clientWidth + 1 && !mayShorten) return true;
          for (let box = text.parentElement; box; box = box.parentElement) {
            if (getComputedStyle(box).overflowX === 'auto') return false;
          }
          const { left, right } = text.getBoundingClientRect();
          return left < 0 || right > innerWidth;
        })
        .map((text) => `clipped: ${text.textContent}`),
    );

/** Doubles the text alone, as a phone's setting does. Figures that shrink to fit stay as they are. */
export const doubleText = (page: Page) =>
  page.addStyleTag({
    content: [12, 13, 14, 15, 16, 18, 22, 24]
      .map((size) => `.text-${size}{font-size:${2 * size}px!important;line-height:1.35!important}`)
      .concat('.text-input{font-size:32px!important}')
      .join(''),
  });

/** Everything that keeps someone from using what is on the screen. */
export async function barriersOn(page: Page): Promise<string[]> {
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
  const barriers = [...(await seriousViolations(page)), ...(await smallTargets(page))];
  const size = page.viewportSize() ?? { width: 390, height: 844 };
  await page.setViewportSize({ width: 320, height: 568 });
  await page.waitForTimeout(200);
  barriers.push(...(await clippedText(page)).map((fault) => `at 320 points, ${fault}`));
  await page.setViewportSize(size);
  const style = await doubleText(page);
  await page.waitForTimeout(200);
  barriers.push(...(await clippedText(page)).map((fault) => `at 200% text, ${fault}`));
  await style.evaluate((element) => (element as Element).remove());
  return barriers;
}
