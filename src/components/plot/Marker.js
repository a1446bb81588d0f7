import { Circle, Path } from 'react-native-svg';
import { dotsPath, pixel } from '../../utils/plot/paths.js';
import { memoByValue, useTheme } from '../ui/index.js';
import { useFrame } from './context.js';
import { useStroke } from './hooks.js';

/** A point at (x, y), `hollow` where it is not included. Takes `series` or `color`. */
export const Marker = memoByValue(function Marker({ x, y, hollow, radius = 5, testID, ...look }) {
  const { colors } = useTheme();
  const { toX, toY } = useFrame();
  const { stroke: color } = useStroke(look);
  if (!Number.isFinite(x + y)) return null;
  const paint = hollow
    ? { r: radius - 1, fill: colors.surface, stroke: color, strokeWidth: 2 }
    : { r: radius + 0.5, fill: color, stroke: colors.surface, strokeWidth: 1.5 };
  return <Circle testID={testID} cx={pixel(toX(x))} cy={pixel(toY(y))} {...paint} />;
});

/** Many `points` [[x, y], …] as one path. Those that share a pixel are drawn once. */
export const Dots = memoByValue(function Dots({ points, radius = 3.5, opacity, testID, ...look }) {
  const { stroke: color } = useStroke(look);
  return <Path testID={testID} d={dotsPath(points, useFrame(), radius)} fill={color} fillOpacity={opacity} />;
});
