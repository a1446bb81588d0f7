import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as W from '../../utils/expr/written.js';
import { MOST_STRIPS, SUM_RULES, areaSummary, createAreaModel } from '../../utils/plot/areaModel.js';
import { Bars, Curve, Grid, Handle, Legend, Line, Paced, Plot, Region, Slider, VizFrame } from '../plot/index.js';
import { AppText, Button, Chips, Column, Row, space, useLatest, useTheme, useWording } from '../ui/index.js';

const ABOVE = { series: 0, hatch: 'up' };
const BELOW = { series: 1, hatch: 'down' };
const STRIPS = { series: 2, opacity: 0.14, width: 1.5 };
const BOUNDS = [
  { testID: 'area-lower', labelKey: 'definite.lower' },
  { testID: 'area-upper', labelKey: 'definite.upper' },
];
// The axis itself carries the handles and the hatching, so its numbers go under the picture.
const NUMBERS_BELOW = { bottom: 24 };
const FIRST_STRIP_COUNT = 6;

/** Plain text of a fixed height, so that it can follow a drag without moving the plot. */
function Reading({ label, value, testID }) {
  const { text } = useWording();
  return (
    <View accessible style={styles.reading}>
      <AppText variant="caption">{label}</AppText>
      <AppText testID={testID} tone="ink" numberOfLines={1} style={styles.number}>
        {Number.isFinite(value) ? `\u2066≈ ${text(W.rounded(value)).replace(/-/g, '−')}\u2069` : '—'}
      </AppText>
    </View>
  );
}

const RulePicker = memo(function RulePicker({ rule, onChange }) {
  const { t } = useWording();
  const options = ['none', ...SUM_RULES].map((value) => ({ value, label: t(`definite.area.rule.${value}`) }));
  const label = t('definite.area.estimateWith');
  return (
    <Column>
      <AppText variant="label">{label}</AppText>
      <Chips label={label} options={options} value={rule} onChange={onChange} />
    </Column>
  );
});

export function IntegralArea({ viz, answerShown, onSolve }) {
  const { colors } = useTheme();
  const wording = useWording();
  const { t } = wording;
  const model = useMemo(() => createAreaModel(viz), [viz]);
  const [bounds, setBounds] = useState(model.start);
  const [rule, setRule] = useState('none');
  const [count, setCount] = useState(FIRST_STRIP_COUNT);

  const { f, view, stops, poles, placeOf } = model;
  const ends = bounds.map((stop) => stops[stop]);
  const shaded = { f, from: Math.min(ends[0].x, ends[1].x), to: Math.max(ends[0].x, ends[1].x) };
  const area = answerShown ? model.areaBetween(bounds) : undefined;
  const sum = rule === 'none' ? undefined : { rule, count, ...model.sumBetween(bounds, rule, count) };
  const isMoved = bounds.some((stop, i) => stop !== model.start[i]);
  const solveThisOne = useLatest(() =>
    onSolve({ lower: wording.text(ends[0].tree), upper: wording.text(ends[1].tree) }),
  );
  const reset = useLatest(() => setBounds(model.start));
  const legend = useMemo(
    () => [
      { content: t('definite.area.above'), kind: 'area', ...ABOVE },
      { content: t('definite.area.below'), kind: 'area', ...BELOW },
    ],
    [t],
  );

  const labels = ends.map(({ tree }, i) => {
    const x = placeOf(bounds[i]);
    const inward = x + ((i ? -1 : 1) * (view.xMax - view.xMin)) / 50;
    return { x, y: 0, content: tree, side: f(inward) < 0 ? 'above' : 'below', gap: 15 };
  });
  const handles = BOUNDS.map(({ testID, labelKey }, i) => (
    <Handle
      key={testID}
      testID={testID}
      label={t(labelKey)}
      x={placeOf(bounds[i])}
      y={0}
      value={bounds[i]}
      valueText={wording.spoken(ends[i].tree)}
      valueAt={({ x }) => model.nearestStop(x)}
      min={0}
      max={stops.length - 1}
      step={1}
      onChange={(stop) => setBounds((now) => now.map((other, j) => (j === i ? stop : other)))}
    />
  ));

  return (
    <VizFrame
      testID="viz-area"
      title={t('definite.area.title')}
      summary={areaSummary(model, viz.variable, bounds, area, sum)}
    >
      {area && (
        <Paced>
          <View style={styles.readings}>
            <Reading testID="area-signed" label={t('definite.area.signed')} value={area.value} />
            <Reading testID="area-total" label={t('definite.area.total')} value={area.total} />
          </View>
        </Paced>
      )}
      <Plot view={view} inset={NUMBERS_BELOW} labels={labels} handles={handles}>
        <Grid x={model.inPi ? 'pi' : 'number'} />
        <Region testID="area-above" side="above" {...ABOVE} {...shaded} />
        <Region testID="area-below" side="below" {...BELOW} {...shaded} />
        {sum && <Bars testID="area-strips" bars={sum.bars} {...STRIPS} />}
        {poles.map((x) => (
          <Line key={x} testID="area-pole" through={[x, 0]} slope={Infinity} color={colors.muted} width={1.5} dashed />
        ))}
        <Curve tree={viz.tree} variable={viz.variable} color={colors.ink} />
      </Plot>
      <Legend items={legend} />
      <RulePicker rule={rule} onChange={setRule} />
      {sum && (
        <Slider
          testID="area-count"
          label={t('definite.strips')}
          caption={W.eq(W.sym('n'), W.num(count))}
          value={count}
          valueText={wording.text(count)}
          min={1}
          max={MOST_STRIPS}
          onChange={setCount}
        />
      )}
      {isMoved && (
        <Row>
          <Button
            label={t('plot.solveThis')}
            disabled={ends[0].x === ends[1].x && !Number.isFinite(ends[0].x)}
            onPress={solveThisOne}
          />
          <Button look="quiet" label={t('plot.reset')} onPress={reset} />
        </Row>
      )}
    </VizFrame>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', gap: space.md },
  reading: { flex: 1 },
  number: { fontWeight: '600', fontVariant: ['tabular-nums'] },
});
