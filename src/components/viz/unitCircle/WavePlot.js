import { memo, useMemo } from 'react';
import { waveOf } from '../../../utils/plot/unitCircleModel.js';
import { clamp } from '../../../utils/plot/viewport.js';
import { Curve, Grid, Handle, Line, Plot, Segment } from '../../plot/index.js';
import { useTheme, useWording } from '../../ui/index.js';

const HEIGHT = 140;
const INSET = { left: 20, top: 4, bottom: 20 };

const Backdrop = memo(function Backdrop({ wave, unit }) {
  const { colors } = useTheme();
  return (
    <>
      <Grid x={unit === 'deg' ? 'degrees' : 'pi'} y="whole" />
      {wave.poles.map((x) => (
        <Line key={x} through={[x, 0]} slope={Infinity} color={colors.axis} width={1} dashed />
      ))}
      <Curve tree={wave.tree} color={colors.curves[1]} width={1.75} holes={false} />
    </>
  );
});

/** The graph of the chosen function, with the same angle on it as on the circle. */
export function WavePlot({ reading, name, centre, unit, control, settle }) {
  const { t } = useWording();
  const { colors } = useTheme();
  const wave = useMemo(() => waveOf(name, centre, unit), [name, centre, unit]);
  const x = reading.degrees * wave.perDegree;
  const value = reading.values[name];
  const y = clamp(value?.approx ?? Infinity, wave.view.yMin, wave.view.yMax);
  const valueAt = (target) => settle(clamp(target.x / wave.perDegree, wave.from, wave.to));
  return (
    <Plot
      testID="wave-plot"
      view={wave.view}
      height={HEIGHT}
      inset={INSET}
      onPoint={(target) => control.onChange(valueAt(target))}
      handles={
        <Handle
          testID="wave-handle"
          label={t('trigonometry.circle.waveHandle')}
          x={x}
          y={y}
          valueAt={valueAt}
          {...control}
        />
      }
    >
      <Backdrop wave={wave} unit={unit} />
      {value && <Segment from={[x, 0]} to={[x, y]} color={colors.curves[1]} width={4.5} />}
    </Plot>
  );
}
