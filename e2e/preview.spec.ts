// Tests the preview's simulation and inspector, on which the checks of every captured screen depend.
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { findLargeTextProblems, findScreenProblems } from './support/screen-checks';

function getSampleLabel(page: Page) {
  return page.getByText('Play a sample');
}

test('at 200% text, text doubles up to its own limit and icons keep their size', async ({ phone, page }) => {
  await phone.launch({ path: '/typing', system: { fontScale: 2 } });

  await expect(page.getByText('Speech rate')).toHaveCSS('font-size', '30px');
  await expect(page.getByText('Speech rate')).toHaveCSS('line-height', '42px');
  await expect(getSampleLabel(page)).toHaveCSS('font-size', '18.2px');
  await expect(page.getByRole('button', { name: 'Back' }).locator('[dir]')).toHaveCSS('font-size', '22px');
});

test('in Arabic, a slider has its maximum on the left', async ({ phone, page }) => {
  await phone.launch({ path: '/typing', system: { locales: ['ar'] } });

  await page.getByRole('slider').tap({ position: { x: 2, y: 20 } });

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '100');
});

test.describe('the inspector', () => {
  test.beforeEach(async ({ phone, page }) => {
    await phone.launch({ path: '/typing' });
    await getSampleLabel(page).scrollIntoViewIfNeeded();
  });

  const DEFECT_STYLES = {
    'truncated: "Play a sample"': 'width: 30px; white-space: nowrap; overflow: hidden',
    'broken word: "sample"': 'width: 30px',
    'overflow: "Play a sample"': 'translate: 0 30px',
  };

  for (const [problem, style] of Object.entries(DEFECT_STYLES)) {
    test(`reports ${problem}`, async ({ page }) => {
      await getSampleLabel(page).evaluate((label, cssText) => (label.style.cssText += cssText), style);

      expect(await findScreenProblems(page)).toContain(problem);
    });
  }

  test('reports overlapping texts', async ({ page }) => {
    await page.getByText('Speech rate').evaluate((label) => (label.style.textAlign = 'end'));
    await page.getByText('1×').evaluate((value) => (value.style.translate = '-40px'));

    expect(await findScreenProblems(page)).toContain('overlap: "Speech rate" and "1×"');
  });

  test('reports a small touch target', async ({ page }) => {
    await page.getByRole('button', { name: 'Back' }).evaluate((button) => (button.style.width = '40px'));

    expect(await findScreenProblems(page)).toContain('small target: "Back" is 40x44');
  });

  test('reports a translation key', async ({ page }) => {
    await getSampleLabel(page).evaluate((label) => (label.textContent = 'speech.playSample'));

    expect(await findScreenProblems(page)).toContain('unresolved text: "speech.playSample"');
  });

  test('reports an endless animation', async ({ page }) => {
    await getSampleLabel(page).evaluate((label) => setInterval(() => label.classList.toggle('blink'), 50));

    expect(await findScreenProblems(page)).toContain('motion: "Play a sample"');
  });

  test('reports a defect that only 200% text has', async ({ page }) => {
    await page.getByText('Speech rate').evaluate((label) => (label.style.maxWidth = '70px'));

    expect(await findLargeTextProblems(page)).toContain('at 200% text, broken word: "Speech"');
  });
});
