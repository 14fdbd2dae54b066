import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

// The rules that carry over from the preview's DOM to a phone's screen reader and display.
const AXE_RULES = [
  'aria-command-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
];

/** Runs in the page. */
function findSmallTouchTargets(): string[] {
  const minSize = 44;
  const selector = '[role=button], [role=tab], [role=radio], [role=switch], input, textarea';
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((control) => control.checkVisibility())
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `touch-target: name=${ariaLabel ?? textContent} size=${offsetWidth}x${offsetHeight}`,
    );
}

/** One line per missing name or state, low contrast, or control below 44 pt. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withRules(AXE_RULES)
    .setLegacyMode()
    .analyze();
  const ruleProblems = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
  return [...ruleProblems, ...(await page.evaluate(findSmallTouchTargets))];
}
