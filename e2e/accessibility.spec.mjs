import { createRequire } from 'node:module';
import { CALCULATORS, findModule } from '../src/utils/calculators/registry.js';
import { expect, solveAndShowAll, test } from './support.mjs';

const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const CONTROLS = 'button, input, textarea, [role=radio], [role=checkbox], [role=tab], [role=slider]';

async function expectAccessible(page) {
  await page.addScriptTag({ path: AXE });
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
    const grave = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    expect(
      grave.map(({ id, nodes: [node] }) => `${colorScheme} ${id}: ${node.html.slice(0, 300)} ${node.failureSummary}`),
    ).toEqual([]);
  }
  const small = await page
    .locator(CONTROLS)
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44)
        .map((control) => control.getAttribute('aria-label')),
    );
  expect(small).toEqual([]);
}

for (const path of [
  '/',
  '/formulas',
  '/graph',
  '/settings',
  '/solve/equations/typed',
  '/solve/equations/typed?equation=2x%2B*3',
]) {
  test(`${path} passes axe in both themes, with 44 pt targets`, async ({ page }) => {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expectAccessible(page);
  });
}

for (const { key, examples } of CALCULATORS.filter((calculator) => !findModule(calculator.key).tab)) {
  test(`a solution of ${key} passes axe in both themes, with 44 pt targets`, async ({ page }) => {
    await solveAndShowAll(page, key, examples[0]);
    await expect(page.getByTestId('result')).toBeVisible();
    await expectAccessible(page);
  });
}
