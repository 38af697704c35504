import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

// These rules describe web pages rather than phone screens.
const WEB_PAGE_RULES = ['region', 'page-has-heading-one', 'landmark-one-main', 'scrollable-region-focusable'];

// Keys have the phones' `keyboardkey` role, which ARIA lacks, so the browser sees a label without a role.
function isKeyRoleViolation(ruleId: string, html: string) {
  return ruleId === 'aria-prohibited-attr' && html.includes('data-testid="key-');
}

export async function findWcagViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(WEB_PAGE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ html }) => !isKeyRoleViolation(id, html))
      .map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
  );
}

export function findScreenProblems(page: Page) {
  return page.evaluate(async () => {
    const { inspectLayout, inspectMotion } = window.phone;
    return (await Promise.all([inspectLayout(), inspectMotion()])).flat();
  });
}

/** Inspects the layout at 200% text, and then restores the setting. */
export function findLargeTextProblems(page: Page) {
  return page.evaluate(async () => {
    const { device, inspectLayout } = window.phone;
    const { fontScale } = device.state.getState();
    device.state.setState({ fontScale: 2 });
    const problems = await inspectLayout();
    device.state.setState({ fontScale });
    return problems.map((problem) => `at 200% text, ${problem}`);
  });
}
