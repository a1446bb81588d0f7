import { Fragment, useMemo, useState } from 'react';
import { describeStop, limitModel, limitView, nearestStop } from '../../utils/plot/limitModel.js';
import { clamp } from '../../utils/plot/viewport.js';
import { Curve, Grid, Line, Marker, Outline, Plot, Slider, VizFrame } from '../plot/index.js';
import { useTheme, useWording } from '../ui/index.js';

const NONE = [];
// The curve takes the first colour, and each side one of the next.
const seriesOf = (direction) => (direction < 0 ? 1 : 2);

/** The curve near a limit, with a point closing in from each side. The answer adds the hole, jump or asymptote. */
export function LimitGraph({ viz, answerShown }) {
  const { colors } = useTheme();
  const { t, spoken } = useWording();
  const model = useMemo(() => limitModel(viz), [viz]);
  const { stops, curves } = model;
  const [index, setIndex] = useState(model.start);
  const stop = stops[index];
  const reach = stop?.reach;
  const view = useMemo(() => limitView(viz, reach), [viz, reach]);

  const marks = answerShown ? model.marks : NONE;
  const lines = answerShown ? model.lines : NONE;
  const target = viz.point.approx;
  const labels = useMemo(() => {
    const onLine = ({ level, content }) =>
      level === undefined
        ? { x: target, y: view.yMax, side: 'right', content }
        : { x: (view.xMin + view.xMax) / 2, y: level, content };
    return [...marks.map((mark) => ({ ...mark, side: 'aboveLeft', gap: 4 })), ...lines.map(onLine)];
  }, [marks, lines, target, view]);
  const values = useMemo(() => stop && describeStop(viz, stop), [viz, stop]);
  const summary = useMemo(() => [values, answerShown && model.conclusion], [values, answerShown, model]);
  const movable = stops.length > 1;
  const axisX = clamp(0, view.xMin, view.xMax);

  return (
    <VizFrame testID="viz-graph" title={t('ui.module.graph')} summary={summary}>
      <Plot
        testID="limit-plot"
        view={view}
        labels={labels}
        avoid={curves}
        onPoint={movable ? ({ x }) => setIndex(nearestStop(stops, x)) : undefined}
      >
        <Grid />
        {Number.isFinite(target) && (
          <Line through={[target, 0]} slope={Infinity} color={colors.axis} width={1} dashed />
        )}
        {lines.map(({ level }, i) => (
          <Line
            key={i}
            testID="asymptote"
            through={level === undefined ? [target, 0] : [0, level]}
            slope={level === undefined ? Infinity : 0}
            color={colors.ink}
            width={1.5}
            dashed
          />
        ))}
        <Curve tree={viz.tree} variable={viz.variable} />
        {stop?.points.map(({ direction, x, y }) => {
          const series = seriesOf(direction);
          const shown = clamp(y, view.yMin, view.yMax);
          const guide = [[x, 0], [x, shown], ...(shown === y ? [[axisX, y]] : [])];
          return (
            <Fragment key={direction}>
              <Outline points={guide} series={series} width={1.25} dashed />
              <Marker x={x} y={0} series={series} radius={2.5} />
              {shown === y && <Marker testID="closing-point" x={x} y={y} series={series} radius={6} />}
            </Fragment>
          );
        })}
        {marks.map(({ x, y, hollow }) => (
          <Marker
            key={y}
            testID={hollow ? 'hole' : 'limit-point'}
            x={x}
            y={y}
            hollow={hollow}
            color={colors.ink}
            radius={6}
          />
        ))}
      </Plot>
      {movable && (
        <Slider
          testID="slider-closeness"
          label={t('limit.picture.closeness')}
          caption={model.approach}
          value={index}
          min={0}
          max={stops.length - 1}
          onChange={setIndex}
          valueText={spoken(values)}
        />
      )}
    </VizFrame>
  );
}
