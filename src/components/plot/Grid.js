import { memo, useContext, useMemo } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { TICK_SIZE, gridModel } from '../../utils/plot/gridModel.js';
import { overlaps } from '../../utils/plot/placeLabels.js';
import { useTheme, useWording } from '../ui/index.js';
import { SYSTEM_FONT, usePlotFontScale } from './Labels.js';
import { LabelBoxesContext, useFrame } from './context.js';

const TickNumber = memo(function TickNumber({ x, y, text }) {
  return (
    <Text x={x} y={y} textAnchor="middle">
      {text}
    </Text>
  );
});

function TickNumbers({ numbers, fontScale }) {
  const { colors } = useTheme();
  const labels = useContext(LabelBoxesContext);
  return (
    <G fill={colors.muted} fontFamily={SYSTEM_FONT} fontSize={TICK_SIZE * fontScale}>
      {numbers
        .filter(({ box }) => !labels.some((label) => overlaps(box, label)))
        .map(({ key, x, y, text }) => (
          <TickNumber key={key} x={x} y={y} text={text} />
        ))}
    </G>
  );
}

/**
 * Grid lines, axes and their numbers, which stay in sight when an axis does not. `x` and `y` say how each axis is
 * numbered: 'number', 'whole', 'pi', 'degrees', 'bare' (an axis with no numbers) or 'none'. `lines={false}` leaves
 * only the axes.
 */
export const Grid = memo(function Grid({ x = 'number', y = 'number', lines = true }) {
  const { colors } = useTheme();
  const { locale } = useWording().format;
  const fontScale = usePlotFontScale();
  const frame = useFrame();
  const grid = useMemo(() => gridModel(frame, { x, y, locale, fontScale }), [frame, x, y, locale, fontScale]);
  return (
    <>
      {lines && <Path d={grid.minor} stroke={colors.grid} strokeOpacity={0.55} fill="none" />}
      {lines && <Path d={grid.major} stroke={colors.border} fill="none" />}
      <Path d={grid.axes} stroke={colors.axis} strokeWidth={1.25} fill="none" />
      <TickNumbers numbers={grid.numbers} fontScale={fontScale} />
    </>
  );
});
