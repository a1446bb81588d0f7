import { centreOf, drag, expect, solveAndShowAll, test, touchMove } from './support.mjs';

async function openSlider(page) {
  await solveAndShowAll(page, 'equations/quadratic', { a: '1', b: '-2', c: '-3' });
  const slider = page.getByTestId('viz-graph').getByRole('slider').last();
  await slider.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return slider;
}

test('an upright swipe over a slider scrolls the page and leaves the value alone', async ({ page }) => {
  const slider = await openSlider(page);
  const from = await centreOf(slider);
  await touchMove(page, [from, { x: from.x + 4, y: from.y + 150 }]);
  await expect.poll(async () => (await slider.boundingBox()).y).toBeGreaterThan(from.y + 50);
  await expect(slider).toHaveAttribute('aria-valuenow', '-3');
});

test('a sideways drag moves a slider and leaves the page alone', async ({ page }) => {
  const slider = await openSlider(page);
  const { y } = await slider.boundingBox();
  await drag(page, slider, 200, 30);
  await expect(slider).toHaveAttribute('aria-valuenow', await slider.getAttribute('aria-valuemax'));
  expect((await slider.boundingBox()).y).toBeCloseTo(y, -1);
});
