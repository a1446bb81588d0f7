import { expect, solveAndShowAll, spokenIn, test } from './support.mjs';

test.use({ serviceWorkers: 'allow' });

test('the web build opens a deep link and solves with the network off', async ({ page, context }) => {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await solveAndShowAll(page, 'equations/linear', { a: '2', b: '-8' });
  expect(await spokenIn(page.getByTestId('result'))).toContain('x equals 4');
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});
