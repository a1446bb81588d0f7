import { centreOf, drag, expect, spokenIn, test, touchMove } from './support.mjs';

const button = (page, name) => page.getByRole('button', { name });
const handleOf = (page) => page.getByRole('slider', { name: 'Evaluate at x' });
const summaryOf = (page) => expect.poll(() => spokenIn(page.getByTestId('viz-summary')));
const resultOf = (page) => expect.poll(() => spokenIn(page.getByTestId('result')));

async function plot(page, ...expressions) {
  await page.goto('/graph');
  for (const [i, expression] of expressions.entries()) {
    if (i > 0) await button(page, 'Add a function').click();
    await page.getByTestId(`field-function-${i}`).fill(expression);
  }
  await page.getByRole('heading', { name: 'Graph' }).click();
}

/** The range of x, as the control for panning speaks it. */
async function rangeOf(page) {
  const text = await page.getByRole('slider', { name: /left or right/ }).getAttribute('aria-valuetext');
  const [from, to] = text.split(' to ').map((end) => Number(end.replace(/(minus|negative) /, '-')));
  return { from, to, width: to - from, centre: (from + to) / 2 };
}
const polled = (page, measure) => expect.poll(async () => (await rangeOf(page))[measure]);

/** Where a point of the opening view, 20 units wide, is on the screen. */
async function placeOf(page, x, y) {
  const centre = await centreOf(page.getByTestId('plot'));
  const unit = (await page.getByTestId('plot').boundingBox()).width / 20;
  return { x: centre.x + x * unit, y: centre.y - y * unit };
}

async function tapAt(page, x, y) {
  const place = await placeOf(page, x, y);
  await page.touchscreen.tap(place.x, place.y);
}

test('a drag pans the view, which a reload keeps and Reset restores', async ({ page }) => {
  await plot(page, 'x^2');
  await touchMove(page, [await placeOf(page, 3, -3), await placeOf(page, -5, -3)]);
  await polled(page, 'centre').toBeGreaterThan(6);
  const moved = await rangeOf(page);
  expect(moved.width).toBeCloseTo(20, 0);
  await page.reload();
  expect(await rangeOf(page)).toEqual(moved);
  await button(page, 'Reset the view').click();
  await polled(page, 'from').toBe(-10);
});

test('a pinch and the wheel zoom about the point they are on', async ({ page }) => {
  await plot(page, 'x^2');
  const shareAt5 = ({ from, width }) => (5 - from) / width;
  const at = (x, y) => placeOf(page, x, y);
  await touchMove(page, [await at(5, 2), await at(5, 8)], [await at(5, -2), await at(5, -8)]);
  await polled(page, 'width').toBeLessThan(13);
  expect(shareAt5(await rangeOf(page))).toBeCloseTo(0.75, 1);

  const { x, y } = await at(5, 0);
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, 800);
  await polled(page, 'width').toBeGreaterThan(20);
  expect(shareAt5(await rangeOf(page))).toBeCloseTo(0.75, 1);
});

test('the keyboard alone pans, zooms, steps through the points and moves the tangent', async ({ page }) => {
  await plot(page, 'x^2 - 4');
  await page.getByRole('slider', { name: /left or right/ }).press('ArrowRight');
  await polled(page, 'centre').toBeCloseTo(2.5, 0);
  await button(page, 'Zoom in').press('Enter');
  await polled(page, 'width').toBeCloseTo(10, 0);

  await button(page, 'Previous marked point').press('Enter');
  await expect(page.getByTestId('announcements')).toHaveText(/x-axis at .*2.*0/);

  await page.getByTestId('field-x').fill('1');
  await handleOf(page).press('ArrowRight');
  await expect(page.getByTestId('field-x')).toHaveValue('1.5');
  await resultOf(page).toMatch(/3 x minus 6.25/);
});

test('a tap picks a marked point or a place on a curve, which then drags without panning', async ({ page }) => {
  await plot(page, 'x^2/8', '6 - x');
  await tapAt(page, 4.3, 2.3);
  await expect(page.getByTestId('announcements')).toHaveText(/f and g meet at .*4.*2/);

  await tapAt(page, -6, 4.5);
  await expect(page.getByTestId('field-x')).toHaveValue('-6');
  await drag(page, handleOf(page), (await placeOf(page, 8, 0)).x - (await placeOf(page, 0, 0)).x, 30);
  await expect(page.getByTestId('field-x')).toHaveValue('2');
  await resultOf(page).toMatch(/0.5/);
  expect((await rangeOf(page)).from).toBe(-10);
});

test('Fit brings far-off roots into view', async ({ page }) => {
  await plot(page, '(x - 20)(x - 50)');
  await summaryOf(page).toMatch(/does not meet the x-axis/);
  await button(page, 'Fit the view').click();
  await summaryOf(page).toMatch(/meets the x-axis at .*20.*50/);
});
