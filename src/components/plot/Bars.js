import { Path } from 'react-native-svg';
import { outlinePath } from '../../utils/plot/paths.js';
import { memoByValue } from '../ui/index.js';
import { Shading } from './Region.js';
import { useFrame } from './context.js';
import { useStroke } from './hooks.js';

const corners = ({ from, to, height, endHeight = height, base = 0 }) => [
  [from, base],
  [from, height],
  [to, endHeight],
  [to, base],
];

/**
 * `bars` is [{from, to, height, endHeight?, base?}], all drawn as one path; `endHeight` makes a trapezoid.
 * Takes `series`, `color`, `opacity` and `hatch` as Region does, and `width` for the outline.
 */
export const Bars = memoByValue(function Bars({ bars, hatch, opacity = 0.3, testID, ...look }) {
  const frame = useFrame();
  const stroke = useStroke({ width: 1, dashed: false, ...look });
  const path = bars
    .filter(({ height, endHeight = height }) => !Number.isNaN(height + endHeight))
    .map((bar) => outlinePath(corners(bar), frame, true))
    .join('');
  return (
    <>
      <Shading path={path} color={stroke.stroke} hatch={hatch} opacity={opacity} testID={testID} />
      <Path d={path} {...stroke} />
    </>
  );
});
