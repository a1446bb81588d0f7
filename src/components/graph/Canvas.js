import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as W from '../../utils/expr/written.js';
import { announce } from '../../utils/platform/announce.js';
import { frameCurves } from '../../utils/plot/framing.js';
import { curveNear, pointNear } from '../../utils/plot/picking.js';
import { roundStep, snapTo } from '../../utils/plot/ticks.js';
import { traceLabels } from '../../utils/plot/traceLabels.js';
import { coordinate } from '../../utils/solvers/graph/decimals.js';
import { describePoints } from '../../utils/solvers/graph/summary.js';
import { Curve, Dots, Grid, Handle, Line, Marker, Plot } from '../plot/index.js';
import { radius, useLatest, useTheme, useWording } from '../ui/index.js';
import { PanControls } from './PanControls.js';
import { Toolbar } from './Toolbar.js';
import { useMovingView } from './useMovingView.js';
import { useTrace } from './useTrace.js';

const DRAG_STEP_PIXELS = 1.5;
const KEY_STEP_PIXELS = 8;

/** The plot with its toolbar. `graph` is what useGraph gives for the `size` that `onResize` reports. */
export function Canvas({
  graph: { curves, view, points, evaluation },
  size,
  onResize,
  onView,
  onReset,
  onEvaluate,
  style,
}) {
  const { colors } = useTheme();
  const { t, spoken } = useWording();
  const { shown, sampled, move, end, jump } = useMovingView(view, onView);
  const { trace, evaluate, drag } = useTrace(evaluation, { view: shown, onJump: jump, onEvaluate });
  const [chosen, setChosen] = useState();
  const index = points.findIndex(({ key }) => key === chosen);
  const selected = points[index];
  const dots = useMemo(() => points.map(({ x, y }) => [x, y]), [points]);
  const stepOf = (pixels) => roundStep((pixels * (shown.xMax - shown.xMin)) / size.width);

  function choose(point) {
    setChosen(point?.key);
    if (point) announce(spoken(describePoints([point])));
  }
  function tap(place, frame) {
    const point = pointNear(points, place, frame);
    const hit = !point && curveNear(curves, place, frame);
    choose(point);
    if (hit) evaluate(snapTo(hit.x, stepOf(DRAG_STEP_PIXELS)), hit.curve);
  }
  const step = useLatest((direction) => {
    const from = selected || direction < 0 ? Math.max(index, 0) : -1;
    choose(points[(from + direction + points.length) % points.length]);
  });
  const fit = useLatest(() => onView({ ...frameCurves(curves), equalUnits: false }));

  const labels = [
    selected && { x: selected.x, y: selected.y, content: selected.pair },
    ...traceLabels(trace, shown, size),
  ];
  const avoid = [
    ...curves.map(({ f }) => f),
    ...(trace?.tangent ? [(x) => trace.y + trace.slope * (x - trace.x)] : []),
  ];
  const handle = trace && trace.x >= shown.xMin && trace.x <= shown.xMax && (
    <Handle
      x={trace.x}
      y={trace.y ?? 0}
      min={shown.xMin}
      max={shown.xMax}
      step={stepOf(KEY_STEP_PIXELS)}
      valueAt={({ x }) => snapTo(x, stepOf(DRAG_STEP_PIXELS))}
      label={t('graph.evaluate.title')}
      valueText={spoken(
        trace.pair ? W.list(trace.pair, ...(trace.tangent ? [trace.tangent] : [])) : coordinate(trace.x),
      )}
      color={trace.pair ? colors.curves[evaluation.curve.slot] : colors.axis}
      onChange={drag}
      onRelease={evaluate}
    />
  );

  return (
    <View style={[styles.canvas, { backgroundColor: colors.surface, borderColor: colors.border }, style]}>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && onResize(layout)}
      >
        <Plot
          testID="plot"
          view={shown}
          sampledView={sampled}
          height={size.height}
          labels={labels}
          avoid={avoid}
          handles={handle}
          onMove={move}
          onMoveEnd={end}
          onPoint={tap}
          style={StyleSheet.absoluteFill}
        >
          <Grid />
          {curves.map(({ slot, tree, variable, f }) => (
            <Curve key={slot} testID="curve" series={slot} tree={tree} variable={variable} f={f} />
          ))}
          {trace?.tangent && (
            <Line testID="tangent" through={[trace.x, trace.y]} slope={trace.slope} color={colors.ink} width={1.5} />
          )}
          <Dots points={dots} color={colors.axis} radius={4} />
          {selected && <Marker x={selected.x} y={selected.y} color={colors.ink} radius={6} />}
        </Plot>
        <PanControls view={view} onJump={jump} />
      </View>
      <Toolbar
        onStep={points.length > 0 ? step : undefined}
        onJump={jump}
        onFit={curves.length > 0 ? fit : undefined}
        onReset={onReset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  plot: { flex: 1, overflow: 'hidden' },
});
