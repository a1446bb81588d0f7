import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FURTHEST_DEGREES, readingAt, solvedReading, withinOneTurn } from '../../utils/plot/circleReading.js';
import {
  angleInput,
  angleReadout,
  circleSummary,
  nextAngle,
  restingAngle,
  waveCentre,
} from '../../utils/plot/unitCircleModel.js';
import { MathLabel } from '../math/index.js';
import { Paced, VizFrame } from '../plot/index.js';
import { Button, Chip, Column, Row, mathSize, useLatest, useTheme, useWording } from '../ui/index.js';
import { CirclePlot } from './unitCircle/CirclePlot.js';
import { ValueCells } from './unitCircle/ValueCells.js';
import { WavePlot } from './unitCircle/WavePlot.js';

const READOUT_HEIGHT = 32;
const PLACING_RULES = ['trigonometry.referenceAngle', 'trigonometry.quadrant.first', 'trigonometry.onAxis'];

const Readout = memo(function Readout({ reading }) {
  const { fontScale } = useTheme();
  return (
    <View style={[styles.readout, { height: READOUT_HEIGHT * fontScale }]}>
      <MathLabel tree={angleReadout(reading)} size={mathSize.line - 2} />
    </View>
  );
});

const Controls = memo(function Controls({ snaps, onSnaps, moved, onBack, onSolve }) {
  const { t } = useWording();
  return (
    <Row>
      <Chip
        testID="circle-snap"
        role="checkbox"
        icon={snaps ? 'checkbox' : 'square-outline'}
        label={t('trigonometry.circle.snap')}
        selected={snaps}
        onPress={() => onSnaps(!snaps)}
      />
      <Button testID="solve-this" label={t('plot.solveThis')} disabled={!moved} onPress={onSolve} />
      <Button testID="circle-reset" look="quiet" label={t('plot.reset')} disabled={!moved} onPress={onBack} />
    </Row>
  );
});

export function UnitCircle({ viz, steps, revealed, answerShown, onSolve }) {
  const { t, format, spoken } = useWording();
  const { unit } = viz;
  const solved = useMemo(() => solvedReading(viz), [viz]);
  const start = { degrees: solved.degrees, centre: waveCentre(solved.degrees) };
  const [{ degrees, centre }, setPosition] = useState(start);
  const [name, setName] = useState('sin');
  const [snaps, setSnaps] = useState(viz.isSpecial);

  const isSolvedAngle = (angle) => Math.abs(angle - solved.degrees) < 1e-9;
  const moved = !isSolvedAngle(degrees);
  const reading = useMemo(() => (moved ? readingAt(degrees, unit) : solved), [moved, degrees, unit, solved]);
  const isSolvedPoint = Math.abs(withinOneTurn(degrees - solved.degrees + 180) - 180) < 1e-9;
  const showsValues = answerShown || !isSolvedPoint;
  const showsReference = showsValues || steps.slice(0, revealed).some(({ rule }) => PLACING_RULES.includes(rule));
  const shows = useMemo(() => ({ values: showsValues, reference: showsReference }), [showsValues, showsReference]);
  const summary = useMemo(() => circleSummary(reading, name, shows, viz.angle), [reading, name, shows, viz]);

  const moveTo = (angle) =>
    setPosition((old) => (angle === old.degrees ? old : { degrees: angle, centre: waveCentre(angle, old.centre) }));
  const settle = (angle) => restingAngle(angle, { unit, snaps });
  const control = {
    value: degrees,
    valueText: spoken(reading.angle),
    min: -FURTHEST_DEGREES,
    max: FURTHEST_DEGREES,
    step: (from, direction) => nextAngle(from, direction, { unit, snaps }),
    onChange: moveTo,
  };
  const goBack = useLatest(() => setPosition(start));
  const solveThis = useLatest(() => onSolve({ angle: angleInput(reading, format), unit }));

  return (
    <VizFrame testID="viz-unitCircle" title={t('trigonometry.circle.title')} summary={summary}>
      <Column>
        <Paced>
          <Readout reading={reading} />
        </Paced>
        <CirclePlot reading={reading} name={name} shows={shows} control={control} settle={settle} />
        <WavePlot reading={reading} name={name} centre={centre} unit={unit} control={control} settle={settle} />
      </Column>
      <Paced>
        <ValueCells values={reading.values} hidden={!showsValues} picked={name} onPick={setName} />
      </Paced>
      <Controls snaps={snaps} onSnaps={setSnaps} moved={moved} onBack={goBack} onSolve={solveThis} />
    </VizFrame>
  );
}

const styles = StyleSheet.create({ readout: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
