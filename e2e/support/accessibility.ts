import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';

// The other rules concern HTML documents and keyboards, which a phone app does not have.
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'nested-interactive',
  'role-img-alt',
];

/** Describes each unlabeled control, contrast failure and small touch target on the screen. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself, instead of opening a second page for each audit.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, runOnly: AXE_RULES, resultTypes: ['violations'] })
    .analyze();
  const ruleProblems = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
  const targets = await page.locator(CONTROL_SELECTOR).evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .map((element) => ({
        name: element.getAttribute('aria-label') ?? element.textContent,
        width: (element as HTMLElement).offsetWidth,
        height: (element as HTMLElement).offsetHeight,
      })),
  );
  const sizeProblems = targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `target-size: "${name}" is ${width} x ${height}`);
  return [...ruleProblems, ...sizeProblems];
}
