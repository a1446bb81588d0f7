import { useId } from 'react';
import { Defs, Path, Pattern } from 'react-native-svg';
import { areaPath, outlinePath } from '../../utils/plot/paths.js';
import { memoByValue } from '../ui/index.js';
import { useCurve } from './Curve.js';
import { useFrame } from './context.js';
import { useStroke } from './hooks.js';

const TILE = 8;
const HATCHES = { up: 'M-1 1l2-2M0 8l8-8M7 9l2-2', down: 'M-1 7l2 2M0 0l8 8M7-1l2 2' };

/** Path data in pixels, tinted and, with `hatch` 'up' or 'down', hatched. */
export function Shading({ path, color, hatch, opacity = 0.18, testID }) {
  const id = `hatch${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Path testID={testID} d={path} fill={color} fillOpacity={opacity} />
      {hatch && (
        <>
          <Defs>
            <Pattern id={id} width={TILE} height={TILE} patternUnits="userSpaceOnUse">
              <Path d={HATCHES[hatch]} stroke={color} strokeOpacity={0.6} />
            </Pattern>
          </Defs>
          <Path d={path} fill={`url(#${id})`} />
        </>
      )}
    </>
  );
}

/**
 * A shaded area: the polygon through `points` [[x, y], …], or what lies between a curve (given as for Curve) and the
 * x-axis from `from` to `to`, which may be infinite. `side` keeps only the part 'above' or 'below' the axis.
 * `series` or `color` tints it to `opacity`, and `hatch` is 'up' or 'down'.
 */
export const Region = memoByValue(function Region({ points, side, hatch, opacity, testID, ...props }) {
  const frame = useFrame();
  const curve = useCurve(props, frame);
  const path = points ? outlinePath(points, frame, true) : areaPath(curve.lines, frame, side);
  return <Shading path={path} color={useStroke(props).stroke} hatch={hatch} opacity={opacity} testID={testID} />;
});
