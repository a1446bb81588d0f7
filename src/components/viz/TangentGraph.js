import { memo, useMemo, useState } from 'react';
import { Path } from 'react-native-svg';
import { msg } from '../../utils/expr/message.js';
import * as W from '../../utils/expr/written.js';
import { outlinePath } from '../../utils/plot/paths.js';
import { shortNumber } from '../../utils/plot/equationModel.js';
import { describeReading, readAt, slopeField, tangentModel } from '../../utils/plot/tangentModel.js';
import { roundStep, snapTo } from '../../utils/plot/ticks.js';
import { clamp } from '../../utils/plot/viewport.js';
import { Curve, Grid, Handle, Legend, Line, Marker, Plot, Segment, Slider, VizFrame, useFrame } from '../plot/index.js';
import { useTheme, useWording } from '../ui/index.js';

const INTRODUCTION = msg('limit.picture.drag');
const SHIFT_NOTCHES = 10;
const heightFor = (width) => clamp(0.6 * width, 180, 260);

const SlopeField = memo(function SlopeField({ f }) {
  const frame = useFrame();
  const { colors } = useTheme();
  const path = slopeField(f, frame).map((stroke) => outlinePath(stroke, frame));
  return <Path testID="slope-field" d={path.join('')} stroke={colors.curves[0]} strokeWidth={1.25} opacity={0.55} />;
});

/** One curve, with its point and, unless it is the last, its tangent. A `slope` of NaN draws none. */
function Level({ level, series, variable, hidden, x, y, slope, children, ...plot }) {
  const { colors } = useTheme();
  const legend = useMemo(() => [{ content: level.name, series, dashed: false }], [level, series]);
  return (
    <>
      <Legend items={legend} />
      <Plot view={level.view} height={heightFor} {...plot}>
        <Grid />
        {children}
        <Line through={[x, 0]} slope={Infinity} color={colors.axis} width={1} dashed />
        {!hidden && (
          <Curve
            testID={`curve-${series}`}
            f={level.f}
            tree={level.tree}
            variable={variable}
            series={series}
            dashed={false}
          />
        )}
        {series > 0 && <Segment from={[x, 0]} to={[x, y]} series={series} dashed={false} width={4} opacity={0.45} />}
        {Number.isFinite(y + slope) && (
          <Line testID="tangent" through={[x, y]} slope={slope} series={series + 1} dashed />
        )}
        <Marker x={x} y={y} series={series} />
      </Plot>
    </>
  );
}

/** A function above its derivative. Each tangent has the colour of the graph below, whose height is its slope. */
export function TangentGraph({ viz, answerShown }) {
  const { t, spoken } = useWording();
  const model = useMemo(() => tangentModel(viz), [viz]);
  const { min, max, step, variable } = model;
  const [position, setPosition] = useState(model.start);
  const [shift, setShift] = useState(0);

  const levels = useMemo(() => {
    const [top, ...others] = model.levels;
    return shift ? [{ ...top, f: (x) => top.f(x) + shift }, ...others] : model.levels;
  }, [model, shift]);
  const reading = useMemo(() => readAt(model, position), [model, position]);
  const slopes = useMemo(() => describeReading(model, reading), [model, reading]);
  const constant = W.sym(variable === 'C' ? 'K' : 'C');
  const shiftable = viz.antiderivative && answerShown;
  const summary = [INTRODUCTION, ...slopes, shiftable && msg('limit.picture.shift', { constant })];

  const { x, heights } = reading;
  const { yMin, yMax } = levels[0].view;
  const showsField = viz.antiderivative && !answerShown;
  const topHeight = showsField ? (yMin + yMax) / 2 : heights[0] + shift;
  const shiftStep = roundStep((yMax - yMin) / (4 * SHIFT_NOTCHES));
  const handle = (
    <Handle
      testID="tangent-point"
      x={x}
      y={Number.isFinite(topHeight) ? topHeight : 0}
      value={position}
      min={min}
      max={max}
      step={step}
      label={t('graph.tangent')}
      valueText={slopes.map(spoken).join(' ')}
      onChange={setPosition}
    />
  );

  return (
    <VizFrame testID="viz-graph" title={t('ui.module.graph')} summary={summary}>
      {levels.map((level, i) => (
        <Level
          key={i}
          level={level}
          series={i}
          variable={variable}
          hidden={level.isAnswer && !answerShown}
          x={x}
          y={i === 0 ? topHeight : heights[i]}
          slope={heights[i + 1] ?? NaN}
          handles={i === 0 && handle}
          onPoint={(point) => setPosition(clamp(snapTo(point.x, step), min, max))}
        >
          {i === 0 && showsField && <SlopeField f={levels[1].f} />}
        </Level>
      ))}
      {shiftable && (
        <Slider
          testID="slider-constant"
          label={spoken(constant)}
          caption={W.eq(constant, shortNumber(shift))}
          valueText={spoken(shortNumber(shift))}
          value={shift}
          min={-SHIFT_NOTCHES * shiftStep}
          max={SHIFT_NOTCHES * shiftStep}
          step={shiftStep}
          onChange={setShift}
        />
      )}
    </VizFrame>
  );
}
