import { memo, useMemo, useState } from 'react';
import { msg } from '../../utils/expr/message.js';
import {
  bothSidesModel,
  describeMeeting,
  probe,
  probedAt,
  rangeOf,
  stagesOf,
} from '../../utils/plot/bothSidesModel.js';
import { MathView } from '../math/index.js';
import { Curve, Grid, Handle, Line, Marker, Plot, Segment, Slider, Swatch, VizFrame } from '../plot/index.js';
import { Column, Row, mathSize, space, useTheme, useWording } from '../ui/index.js';

const NONE = [];
const INTRODUCTION = msg('equations.graph.sides');

/** A side can be too long for a Legend, so each has a line of its own that can break. */
const Key = memo(function Key({ names }) {
  return (
    <Column gap={space.xs}>
      {names.map((name, series) => (
        <Row key={series}>
          <Swatch series={series} />
          <MathView tree={name} size={mathSize.small} style={{ flex: 1 }} />
        </Row>
      ))}
    </Column>
  );
});

const StageSlider = memo(function StageSlider({ stages, index, onChange }) {
  const { text } = useWording();
  const { number } = stages[index];
  return (
    <Slider
      testID="slider-step"
      label={text(msg('solution.steps'))}
      valueText={text(number ? msg('equations.graph.afterStep', { number }) : msg('solution.problem'))}
      value={index}
      min={0}
      max={stages.length - 1}
      onChange={onChange}
    />
  );
});

/** Both sides of a typed equation. A slider goes through the revealed steps: the curves change and the solutions stay. */
export function BothSidesGraph({ viz, steps, revealed, answerShown }) {
  const { colors } = useTheme();
  const { t, spoken } = useWording();
  const range = useMemo(() => rangeOf(viz), [viz]);
  const stages = useMemo(() => stagesOf(viz, steps.slice(0, revealed)), [viz, steps, revealed]);
  const [stageIndex, setStageIndex] = useState(0);
  const [position, setPosition] = useState(range.start);

  const model = useMemo(() => bothSidesModel(viz, stages[stageIndex], range), [viz, stages, stageIndex, range]);
  const { sides } = model;
  const points = answerShown ? model.points : NONE;
  const bans = revealed > 0 ? model.bans : NONE;
  const labels = useMemo(
    () => [...points, ...bans.map((ban) => ({ ...ban, color: colors.muted }))],
    [points, bans, colors],
  );

  const x = probedAt(position, answerShown ? viz.roots : NONE, range.step);
  const { heights, at, summary: atProbe } = useMemo(() => probe(model, x), [model, x]);
  const meeting = useMemo(() => answerShown && describeMeeting(model, viz.everywhere), [answerShown, model, viz]);
  const summary = useMemo(() => [INTRODUCTION, meeting, atProbe], [meeting, atProbe]);

  const handle = (
    <Handle
      testID="probe"
      x={x}
      y={0}
      value={position}
      min={range.min}
      max={range.max}
      step={range.step}
      color={colors.ink}
      label={spoken(at.args[0])}
      valueText={spoken(atProbe)}
      onChange={setPosition}
    />
  );

  return (
    <VizFrame testID="viz-graph" title={t('ui.module.graph')} summary={summary}>
      <Plot view={model.view} labels={labels} avoid={model.functions} handles={handle}>
        <Grid />
        {bans.map((ban) => (
          <Line key={ban.x} through={[ban.x, 0]} slope={Infinity} color={colors.axis} width={1.25} dashed />
        ))}
        <Segment from={[x, Math.min(0, ...heights)]} to={[x, Math.max(0, ...heights)]} color={colors.ink} width={1} />
        {sides.map((side, series) => (
          <Curve key={series} tree={side} variable={viz.variable} series={series} />
        ))}
        {heights.map((y, series) => (
          <Marker key={series} x={x} y={y} series={series} radius={4} />
        ))}
        {points.map((point) => (
          <Marker key={point.x} testID="meeting-point" x={point.x} y={point.y} color={colors.ink} />
        ))}
      </Plot>
      <Key names={model.names} />
      {stages.length > 1 && <StageSlider stages={stages} index={stageIndex} onChange={setStageIndex} />}
    </VizFrame>
  );
}
