import { Path } from 'react-native-svg';
import { lineAcross, outlinePath } from '../../utils/plot/paths.js';
import { memoByValue } from '../ui/index.js';
import { useFrame } from './context.js';
import { useStroke } from './hooks.js';

/** Straight lines through `points` [[x, y], …], `closed` or not. See arcPoints for arcs, and useStroke for the look. */
export const Outline = memoByValue(function Outline({ points, closed, opacity, testID, ...look }) {
  const frame = useFrame();
  const stroke = useStroke({ width: 2, ...look });
  if (points.some(([x, y]) => Number.isNaN(x) || Number.isNaN(y))) return null;
  return <Path testID={testID} d={outlinePath(points, frame, closed)} opacity={opacity} {...stroke} />;
});

/** From one point [x, y] to another. */
export const Segment = ({ from, to, ...props }) => <Outline points={[from, to]} {...props} />;

/** A line across the whole view, `through` a point [x, y] with a `slope`, which is Infinity for an upright line. */
export const Line = ({ through, slope, ...props }) => (
  <Outline points={lineAcross(useFrame().view, through, slope)} {...props} />
);
