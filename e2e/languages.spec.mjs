import { LANGUAGES } from '../src/utils/i18n/languages.js';
import { expect, solveAndShowAll, spokenIn, test } from './support.mjs';

const catalogOf = async (tag) => (await LANGUAGES.find((language) => language.tag === tag).load()).default;

test('acceptance 9: theme and language change every screen at once', async ({ page }) => {
  const { ui } = await catalogOf('de');
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(page.getByRole('heading', { name: ui.settings.title })).toBeVisible();
  await page.getByRole('tab', { name: ui.home.title }).click();
  await expect(page.getByText(ui.home.continueHint)).toBeVisible();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 19, 25)');
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test('Arabic mirrors the solution on screen without a restart, and maths stays left to right', async ({ page }) => {
  const { ui, solution } = await catalogOf('ar');
  await solveAndShowAll(page, 'equations/linear', { a: '2', b: '-1' });
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('button', { name: ui.back }).click();
  await expect(page.getByTestId('method')).toContainText(solution.method);
  expect((await page.getByRole('button', { name: ui.back }).boundingBox()).x).toBeGreaterThan(180);
  await expect(page.getByTestId('step').first()).toHaveCSS('direction', 'rtl');
  await expect(page.getByTestId('result').getByRole('math').first()).toHaveCSS('direction', 'ltr');
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-CA' });

  test('the app starts in French, with decimal commas, and loads no other catalog', async ({ page }) => {
    const catalogs = [];
    page.on('request', (request) =>
      catalogs.push(...LANGUAGES.filter(({ tag }) => request.url().includes(`/${tag}-`))),
    );
    await solveAndShowAll(page, 'geometry/circle', { r: '1,5' });
    await expect(page.getByTestId('solve')).toHaveText((await catalogOf('fr')).ui.calculator.solve);
    expect(await spokenIn(page.getByTestId('result'))).toContain('7,0686');
    expect(catalogs.map(({ tag }) => tag)).toEqual(['fr']);
  });
});
