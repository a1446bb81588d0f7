import { memo, useCallback, useMemo, useState } from 'react';
import { msg } from '../../utils/expr/message.js';
import * as W from '../../utils/expr/written.js';
import { toPlain } from '../../utils/notation/plain.js';
import * as Q from '../../utils/number/rational.js';
import { settingsOf, slide, sliderRanges } from '../../utils/plot/coefficientSliders.js';
import {
  curveLine,
  describeEquation,
  discriminantLine,
  equationModel,
  frameEquation,
  powerOfX,
  shortNumber,
  viewFor,
} from '../../utils/plot/equationModel.js';
import { MathView } from '../math/index.js';
import { Curve, Grid, Line, Marker, Paced, Plot, Slider, VizFrame, useSettled } from '../plot/index.js';
import { Button, Column, Row, mathSize, useLatest, useTheme, useWording } from '../ui/index.js';

const NAMES = ['a', 'b', 'c'];
const REFRAME_WAIT_MS = 350;

const CoefficientSlider = memo(function CoefficientSlider({ index, degree, setting, range, onSlide }) {
  const { spoken } = useWording();
  const number = shortNumber(setting.value);
  return (
    <Slider
      {...range}
      testID={`slider-${NAMES[index]}`}
      label={spoken(
        degree === 0 ? msg('equations.field.constant') : msg('equations.field.coefficient', { term: powerOfX(degree) }),
      )}
      caption={W.eq(W.sym(NAMES[index]), number)}
      value={setting.position}
      valueText={spoken(number)}
      onChange={(position) => onSlide(index, position, range.step)}
    />
  );
});

function Landmarks({ model: { roots, vertex, intercept } }) {
  const { colors } = useTheme();
  return (
    <>
      <Marker x={0} y={intercept} color={colors.axis} radius={4} />
      {vertex && <Marker testID="vertex" x={vertex[0]} y={vertex[1]} series={2} />}
      {roots.map((x, i) => (
        <Marker key={i} testID="x-intercept" x={x} y={0} series={1} />
      ))}
    </>
  );
}

const Discriminant = ({ model }) => <MathView tree={discriminantLine(model)} size={mathSize.small} />;

const Actions = memo(function Actions({ disabled, onSolve, onReset }) {
  const { t } = useWording();
  return (
    <Row>
      <Button testID="solve-this" label={t('plot.solveThis')} disabled={disabled} onPress={onSolve} />
      <Button testID="reset-sliders" look="quiet" label={t('plot.reset')} disabled={disabled} onPress={onReset} />
    </Row>
  );
});

/** The line or parabola of an equation given by its coefficients, each of which has a slider. */
export function EquationGraph({ viz, steps, revealed, answerShown, onSolve }) {
  const { colors } = useTheme();
  const { t, format } = useWording();
  const solved = useMemo(() => equationModel(viz.coefficients, viz), [viz]);
  const solvedView = useMemo(() => frameEquation(solved), [solved]);
  const ranges = useMemo(() => sliderRanges(viz.coefficients), [viz]);
  const [settings, setSettings] = useState(() => settingsOf(viz.coefficients));
  const onSlide = useCallback((...move) => setSettings((current) => slide(current, ...move)), []);

  const changes = settings.flatMap(({ value }, i) => (value === viz.coefficients[i] ? [] : [[NAMES[i], value]]));
  const moved = changes.length > 0;
  const model = useMemo(
    () => (moved ? equationModel(settings.map(({ value }) => value)) : solved),
    [moved, settings, solved],
  );
  // The view holds still under a moving curve, and follows only once it rests.
  const rested = useSettled(model, REFRAME_WAIT_MS);
  const view = useMemo(() => viewFor(rested, solvedView), [rested, solvedView]);
  const avoid = useMemo(() => [model.f], [model]);
  const curve = useMemo(() => (moved ? curveLine(model) : viz.curve), [moved, model, viz]);
  const { labels, summary } = useMemo(() => {
    const described = answerShown ? describeEquation(model, view) : { labels: [], summary: [] };
    return {
      labels: described.labels.map((label) => (label.isGuide ? { ...label, color: colors.muted } : label)),
      summary: [msg('equations.graph.curve', { curve }), ...described.summary],
    };
  }, [answerShown, model, view, curve, colors]);
  const showsDiscriminant =
    answerShown || steps.slice(0, revealed).some(({ rule }) => rule === 'equations.formula.discriminant');

  // Only what was moved is replaced, so that a √2 left alone stays exact.
  const solveThisOne = useLatest(() =>
    onSolve(
      Object.fromEntries(changes.map(([name, value]) => [name, toPlain(W.exactDecimal(Q.fromNumber(value)), format)])),
    ),
  );
  const reset = useLatest(() => setSettings(settingsOf(viz.coefficients)));

  return (
    <VizFrame testID="viz-graph" title={t('ui.module.graph')} summary={summary}>
      <Plot view={view} labels={labels} avoid={avoid}>
        <Grid />
        {model.vertex && <Line through={model.vertex} slope={Infinity} color={colors.axis} width={1.25} dashed />}
        {moved && <Curve f={solved.f} color={colors.outline} width={1.5} dashed />}
        <Curve f={model.f} />
        {answerShown && <Landmarks model={model} />}
      </Plot>
      <Column gap={0}>
        {settings.map((setting, i) => (
          <CoefficientSlider
            key={i}
            index={i}
            degree={settings.length - 1 - i}
            setting={setting}
            range={ranges[i]}
            onSlide={onSlide}
          />
        ))}
      </Column>
      {showsDiscriminant && model.vertex && (
        <Paced>
          <Discriminant model={model} />
        </Paced>
      )}
      <Actions disabled={!moved} onSolve={solveThisOne} onReset={reset} />
    </VizFrame>
  );
}
