import assert from 'node:assert/strict';
import test from 'node:test';
import * as fc from 'fast-check';
import {
  barsSummary,
  binChoices,
  describeData,
  histogramModel,
  statisticsSummary,
} from '../../src/utils/plot/histogram.js';
import { english, seeded, solved } from './support.mjs';

const dataOf = (text) => describeData(solved('statistics/descriptive', { data: text }).viz);

function initialModel(data, zoomed = data.canZoom) {
  const choices = binChoices(data, zoomed);
  return histogramModel(data, choices, choices.widths[choices.initial]);
}
const barsOf = (text) =>
  initialModel(dataOf(text))
    .bars.map(({ from, to, height }) => `${from}..${to}:${height}`)
    .join(' ');

test('the default bins are round, and a value on an edge belongs to the bar on its right', () => {
  assert.equal(barsOf('52 61 64 70 70 75 79 83 90'), '50..60:1 60..70:2 70..80:4 80..90:1 90..100:1');
  assert.equal(barsOf('-0.1 0 0.1 0.2 0.3'), '-0.1..0:1 0..0.1:1 0.1..0.2:1 0.2..0.3:1 0.3..0.4:1');
});

test('one value and equal values make one bar', () => {
  assert.equal(barsOf('5'), '5..6:1');
  assert.equal(barsOf('0.1 0.1 0.1'), '0.1..0.2:3');
  assert.equal(barsOf('0 0'), '0..1:2');
});

test('a far outlier is left off the axis until asked for, and the summary says so', () => {
  const data = dataOf('1 2 2 3 3 3 4 4 5 1000000');
  const model = initialModel(data);
  assert.deepEqual([data.box.low, data.box.high, data.box.outliers, model.leftOut], [1, 5, [1000000], 1]);
  assert.match(english.text(barsSummary(data, model, model.tallest, 'en')[2]), /beyond the bars shown: 1/);
  assert.equal(initialModel(data, false).leftOut, 0);
});

test('a value on a fence or at one standard deviation counts as inside', () => {
  assert.deepEqual(dataOf('0.1 0.1 0.2 0.2 0.3 0.3 0.6').box.outliers, []);
  assert.match(english.text(statisticsSummary(dataOf('0.1 0.2 0.3'), 'en')[1]), /^100% .* from 0.1 to 0.3/);
});

test('at every width and start, each value lies in exactly one bar, and the bars are in view', () => {
  const style = fc.constantFrom(
    (a) => a,
    (a) => `${a}e-9`,
    (a) => `${a}e40`,
    (a) => `${a}/7`,
    (a) => 1e12 + a,
    (a) => `1.0000000000000000000${Math.abs(a)}`,
  );
  const values = fc.array(fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: -900, max: 9000 })), {
    minLength: 1,
  });
  fc.assert(
    fc.property(values, style, fc.nat(), (wholes, write, seed) => {
      const data = dataOf(wholes.map(write).join(' '));
      const choices = binChoices(data, false);
      for (const width of choices.widths) {
        const { bars, view, leftOut } = histogramModel(data, choices, width, seed % width.starts);
        assert.ok(leftOut === 0 && bars.length <= 52 && bars[0].height > 0);
        assert.ok(view.xMin < bars[0].from && view.xMax > bars[bars.length - 1].to);
        for (const { from, to, height } of bars)
          assert.equal(height, data.sorted.filter((x) => x >= from && x < to).length);
      }
    }),
    seeded(300),
  );
});
