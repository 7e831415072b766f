import { findAccessibilityProblems } from './accessibility';
import { expect, type Phone } from './phone';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const TRANSITION_MS = 350;

/** Saves the current screen in both color schemes and sizes, and audits it at the smaller size. */
export async function captureScreen(phone: Phone, name: string): Promise<void> {
  const { page } = phone;
  await expect(phone.getControl('progressbar', 'Loading')).toHaveCount(0);
  await page.mouse.move(0, 0);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({ path: `screenshots/${name}-${viewport.width}-${colorScheme}.png` });
      if (viewport !== VIEWPORTS[0]) continue;
      expect
        .soft(await findAccessibilityProblems(page), `accessibility of ${name}, ${colorScheme}`)
        .toEqual([]);
    }
  }
}
