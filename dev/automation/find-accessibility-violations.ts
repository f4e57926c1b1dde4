import axe from 'axe-core';
import type { Page } from 'playwright-core';

// These two rules are about keyboard focus in a browser. On a phone, hidden views leave the accessibility tree and
// scroll views need no focus.
const BROWSER_ONLY_RULES = {
  'aria-hidden-focus': { enabled: false },
  'scrollable-region-focusable': { enabled: false },
};

/** Runs axe on the page, and describes each serious or critical finding. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  // The callback is not async, because Babel would rewrite it to use helpers that the page lacks.
  const { violations } = await page.evaluate(
    (rules) =>
      (window as unknown as { axe: typeof axe }).axe.run({ rules, iframes: false, resultTypes: ['violations'] }),
    BROWSER_ONLY_RULES,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`));
}
