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

const CONTROL_SELECTOR =
  '[role=button], [role=tab], [role=radio], [role=switch], [role=slider], input, textarea';

/** Runs in the page. */
function findSmallTouchTargets(selector: string): string[] {
  const minSize = 44;
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((control) => control.checkVisibility())
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `touch-target: name=${ariaLabel ?? textContent} size=${offsetWidth}x${offsetHeight}`,
    );
}

/** Runs in the page. A sheet's backdrop, and the screen that it blocks, do not count. */
function findControlsUnderToast(selector: string): string[] {
  const toast = document.querySelector('[role=status] > *');
  if (!toast) return [];

  // The toast covers the part of a control that no ancestor clips.
  const isCovered = (control: Element) => {
    const rectangles = [toast.getBoundingClientRect(), control.getBoundingClientRect()];
    for (let ancestor = control.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const isClipping = getComputedStyle(ancestor).overflow !== 'visible';
      if (isClipping) rectangles.push(ancestor.getBoundingClientRect());
    }
    return rectangles.every((first) =>
      rectangles.every((second) => first.left + 1 < second.right && first.top + 1 < second.bottom),
    );
  };

  const topLayer = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  return [...topLayer.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility({ opacityProperty: true }))
    .filter(
      (control) =>
        !control.closest(
          '[role=status], [aria-hidden=true], [aria-disabled=true], [aria-label=Dismiss]',
        ),
    )
    .filter(isCovered)
    .map(({ ariaLabel, textContent }) => `under-toast: name=${ariaLabel ?? textContent}`);
}

/** One line per missing name or state, low contrast, and control below 44 pt or under a toast. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  // This check runs first, because a toast can expire while axe runs.
  const toastProblems = await page.evaluate(findControlsUnderToast, CONTROL_SELECTOR);
  const { violations } = await new AxeBuilder({ page })
    .withRules(AXE_RULES)
    .setLegacyMode()
    .analyze();
  const ruleProblems = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
  return [
    ...ruleProblems,
    ...(await page.evaluate(findSmallTouchTargets, CONTROL_SELECTOR)),
    ...toastProblems,
  ];
}
