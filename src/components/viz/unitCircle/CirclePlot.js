import { memo } from 'react';
import { num } from '../../../utils/expr/written.js';
import { typeset } from '../../../utils/notation/typeset/index.js';
import {
  CIRCLE,
  CIRCLE_VIEW,
  SPECIAL_POINTS,
  angleTowards,
  circleDrawing,
} from '../../../utils/plot/unitCircleModel.js';
import { MathGlyphs } from '../../math/index.js';
import { Dots, Grid, Handle, Outline, Plot, Region, useFrame } from '../../plot/index.js';
import { mathSize, useTheme, useWording } from '../../ui/index.js';

const LARGEST_SIZE = 440;
const squareUpTo = (width) => Math.min(width, LARGEST_SIZE);

const Backdrop = memo(function Backdrop() {
  const { colors } = useTheme();
  const { toX, toY } = useFrame();
  const one = { drawing: typeset(num(1)), size: mathSize.label, color: colors.muted };
  return (
    <>
      <Grid x="bare" y="bare" lines={false} />
      <Outline points={CIRCLE} color={colors.text} width={1.5} />
      <Dots points={SPECIAL_POINTS} radius={2.5} color={colors.text} />
      <MathGlyphs {...one} x={toX(1) + 5} y={toY(0) + 16} />
      <MathGlyphs {...one} x={toX(0) - 12} y={toY(1) - 6} />
    </>
  );
});

/** `control` is what the two handles share, and `settle` turns any angle into one that the point may rest on. */
export function CirclePlot({ reading, name, shows, control, settle }) {
  const { t } = useWording();
  const { colors } = useTheme();
  const [, functionColor, referenceColor] = colors.curves;
  const { point, triangle, arc, wedge, segment, guides, labels } = circleDrawing(reading, name, shows);
  const valueAt = (target) => settle(angleTowards(target, reading.degrees));
  const coloured = (label, color) => label && { ...label, color };

  return (
    <Plot
      testID="circle-plot"
      view={CIRCLE_VIEW}
      height={squareUpTo}
      equalUnits
      onPoint={(target) => control.onChange(valueAt(target))}
      labels={[
        labels.point,
        coloured(labels.angle, colors.accent),
        coloured(labels.reference, referenceColor),
        coloured(labels.segment, functionColor),
      ]}
      handles={
        <Handle
          testID="circle-handle"
          label={t('trigonometry.circle.handle')}
          x={point[0]}
          y={point[1]}
          valueAt={valueAt}
          {...control}
        />
      }
    >
      <Backdrop />
      <Region points={triangle} opacity={0.08} />
      {wedge && <Region points={wedge} color={referenceColor} opacity={0.25} />}
      {guides.map((points, i) => (
        <Outline key={i} points={points} color={colors.axis} width={1} dashed />
      ))}
      <Outline points={triangle} closed color={colors.accent} width={1.5} />
      <Outline points={arc} color={colors.accent} width={1.5} />
      {segment && <Outline testID="function-segment" points={segment} color={functionColor} width={4.5} />}
    </Plot>
  );
}
