import { memo, useContext, useMemo } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { TICK_SIZE, gridModel } from '../../utils/plot/gridModel.js';
import { pixel } from '../../utils/plot/paths.js';
import { overlaps } from '../../utils/plot/placeLabels.js';
import { memoByValue, useTheme, useWording } from '../ui/index.js';
import { SYSTEM_FONT, usePlotFontScale } from './Labels.js';
import { LabelBoxesContext, useFrame } from './context.js';

const Numbers = memoByValue(function Numbers({ numbers }) {
  return numbers.map(({ x, y, text }, i) => (
    <Text key={i} x={x} y={y}>
      {text}
    </Text>
  ));
});

/** The numbers are set relative to the first, so that a pan moves one group and sets no text. */
function AxisNumbers({ axis, numbers, size }) {
  const { colors } = useTheme();
  const labels = useContext(LabelBoxesContext);
  const shown = numbers.filter(
    (number) => number.axis === axis && !labels.some((label) => overlaps(number.box, label)),
  );
  if (shown.length === 0) return null;
  const [first] = shown;
  return (
    <G
      transform={`translate(${Math.round(first.x)} ${Math.round(first.y)})`}
      fill={colors.muted}
      fontFamily={SYSTEM_FONT}
      fontSize={size}
      textAnchor="middle"
    >
      <Numbers numbers={shown.map(({ x, y, text }) => ({ x: pixel(x - first.x), y: pixel(y - first.y), text }))} />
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
      <AxisNumbers axis="x" numbers={grid.numbers} size={TICK_SIZE * fontScale} />
      <AxisNumbers axis="y" numbers={grid.numbers} size={TICK_SIZE * fontScale} />
    </>
  );
});
