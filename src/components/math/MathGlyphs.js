import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { UNITS_PER_EM } from '../../utils/notation/typeset/index.js';
import { useTheme } from '../ui/index.js';

// The changed part is heavier as well as coloured.
const MARK_WEIGHT = 24;

/** Room around a drawing for anti-aliasing, the mark's weight and italics that lean out of their box. */
export const BLEED = 1.5;

/** A drawing from `typeset` inside an Svg, with its baseline starting at (x, y). `size` is one em. */
export function MathGlyphs({ drawing, size, x = 0, y = 0, color }) {
  const { colors } = useTheme();
  const transform = `translate(${x} ${y}) scale(${size / UNITS_PER_EM})`;
  return (
    <>
      {drawing.path !== '' && <Path transform={transform} d={drawing.path} fill={color ?? colors.ink} />}
      {drawing.markedPath !== '' && (
        <Path
          transform={transform}
          d={drawing.markedPath}
          fill={colors.accent}
          stroke={colors.accent}
          strokeWidth={MARK_WEIGHT}
        />
      )}
    </>
  );
}

/** A drawing in an Svg of its own size. */
export const MathSvg = memo(function MathSvg({ drawing, size, color, style }) {
  const scale = size / UNITS_PER_EM;
  const [width, height] = [drawing.width, drawing.height + drawing.depth].map((length) =>
    Math.ceil(length * scale + 2 * BLEED),
  );
  return (
    <Svg aria-hidden width={width} height={height} style={style}>
      <MathGlyphs drawing={drawing} size={size} color={color} x={BLEED} y={BLEED + drawing.height * scale} />
    </Svg>
  );
});
