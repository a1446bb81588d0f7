// The results as drawn on the histogram's axis: mean, median, ±1 standard deviation and the box plot.
import { memo, useMemo } from 'react';
import * as W from '../../utils/expr/written.js';
import { Bars, Dots, Legend, Line, Outline, Plot, Region, Segment, useFrame } from '../plot/index.js';
import { useTheme, useWording } from '../ui/index.js';

const MEAN = { series: 1, width: 2 };
const MEDIAN = { series: 2, width: 2.5, dashed: false };
const BAND = { series: 1, opacity: 0.35 };
const OUTLIER = { series: 3 };
const BAND_NAME = W.add(W.overline(W.sym('x')), W.plusMinus(W.sym('s')));
// The band runs above the tallest bar, where it cannot muddy the bars' colour.
const BAND_BASE = 0.95;
const BOX_HEIGHT = 44;
const BOX_REACH = 0.6;

export const Band = memo(function Band({ band }) {
  const { xMin, xMax, yMax } = useFrame().view;
  const [from, to] = [Math.max(band.from, xMin), Math.min(band.to, xMax)];
  const corners = [
    [from, BAND_BASE * yMax],
    [from, yMax],
    [to, yMax],
    [to, BAND_BASE * yMax],
  ];
  return from < to ? <Region points={corners} {...BAND} /> : null;
});

export const CentreLines = memo(function CentreLines({ data: { mean, median } }) {
  const { xMin, xMax } = useFrame().view;
  return (
    <>
      <Line testID="histogram-median" through={[median, 0]} slope={Infinity} {...MEDIAN} />
      {mean > xMin && mean < xMax && <Line testID="histogram-mean" through={[mean, 0]} slope={Infinity} {...MEAN} />}
    </>
  );
});

/** An outlier beyond the axis shows as an arrow at that end. */
function Beyond({ x, direction }) {
  const back = x - (direction * 7) / useFrame().xScale;
  const arrow = [
    [back, 0.3],
    [x, 0],
    [back, -0.3],
  ];
  return <Outline points={arrow} dashed={false} {...OUTLIER} />;
}

/** A strip under the histogram, which shares its `xMin`, `xMax` and side insets. */
export const BoxPlot = memo(function BoxPlot({ box, xMin, xMax, left, right }) {
  const { colors } = useTheme();
  const { low, q1, median, q3, high, outliers } = box;
  const dots = useMemo(() => outliers.filter((x) => x > xMin && x < xMax).map((x) => [x, 0]), [outliers, xMin, xMax]);
  const ink = { color: colors.text, width: 1.5 };
  return (
    <Plot testID="box-plot" view={{ xMin, xMax, yMin: -1, yMax: 1 }} height={BOX_HEIGHT} inset={{ left, right }}>
      {[
        [low, q1],
        [high, q3],
      ].map(([end, hinge], i) => (
        <Outline
          key={i}
          points={[
            [end, -BOX_REACH / 2],
            [end, BOX_REACH / 2],
            [end, 0],
            [hinge, 0],
          ]}
          {...ink}
        />
      ))}
      <Bars bars={[{ from: q1, to: q3, base: -BOX_REACH, height: BOX_REACH }]} opacity={0.08} {...ink} />
      <Segment from={[median, -BOX_REACH]} to={[median, BOX_REACH]} {...MEDIAN} />
      <Dots points={dots} {...OUTLIER} />
      {outliers[0] <= xMin && <Beyond x={xMin} direction={-1} />}
      {outliers[outliers.length - 1] >= xMax && <Beyond x={xMax} direction={1} />}
    </Plot>
  );
});

export const StatisticsLegend = memo(function StatisticsLegend({ data: { band, box } }) {
  const { t } = useWording();
  const items = [
    { content: t('statistics.label.mean'), ...MEAN },
    { content: t('statistics.label.median'), ...MEDIAN },
    band && { content: BAND_NAME, kind: 'area', ...BAND },
    box?.outliers.length > 0 && { content: t('statistics.histogram.outlier'), kind: 'point', ...OUTLIER },
  ];
  return <Legend items={items} />;
});
