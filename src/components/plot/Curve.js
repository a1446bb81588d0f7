import { useContext, useMemo } from 'react';
import { Path } from 'react-native-svg';
import { compile } from '../../utils/expr/compile.js';
import { curveModel } from '../../utils/plot/curveModel.js';
import { strokePath } from '../../utils/plot/paths.js';
import { memoByValue } from '../ui/index.js';
import { Marker } from './Marker.js';
import { SamplingContext, useFrame } from './context.js';
import { useStroke } from './hooks.js';

/** The {lines, holes} of a written `tree` in `variable`, or of a plain function `f`. */
export function useCurve({ f, tree, variable = 'x', from, to }, frame) {
  const compiled = useMemo(() => f ?? (tree && compile(tree, variable)), [f, tree, variable]);
  return useMemo(
    () => compiled && curveModel({ f: compiled, tree, variable, from, to }, frame),
    [compiled, tree, variable, from, to, frame],
  );
}

function carriedOver(sampled, frame) {
  const [across, up] = [frame.xScale / sampled.xScale, frame.yScale / sampled.yScale];
  return `matrix(${across} 0 0 ${up} ${frame.toX(sampled.view.xMin)} ${frame.toY(sampled.view.yMax)})`;
}

/**
 * The graph of a written `tree` in `variable`, broken at poles and jumps, with hollow points at its holes unless
 * `holes={false}`. A plain function `f` may stand in for the tree. `from` and `to` limit it; see useStroke for its look.
 * It is sampled again only when these change, so keep `f` the same between renders.
 */
export const Curve = memoByValue(function Curve({ holes = true, opacity, testID, ...props }) {
  const frame = useFrame();
  const sampled = useContext(SamplingContext);
  const stroke = useStroke(props);
  const curve = useCurve(props, sampled);
  const path = useMemo(() => strokePath(curve.lines, sampled), [curve, sampled]);
  const moved = sampled !== frame && { transform: carriedOver(sampled, frame), vectorEffect: 'non-scaling-stroke' };
  return (
    <>
      <Path testID={testID} d={path} opacity={opacity} {...stroke} {...moved} />
      {holes && curve.holes.map(([x, y], i) => <Marker key={i} x={x} y={y} color={stroke.stroke} hollow />)}
    </>
  );
});
