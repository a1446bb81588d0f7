import { memo, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { UNITS_PER_EM, typeset } from '../../utils/notation/typeset/index.js';
import { Directed, mathSize, useTheme, useWidth, useWording } from '../ui/index.js';
import { BLEED, MathSvg } from './MathGlyphs.js';

// What cannot break may shrink this far before it scrolls.
const SMALLEST_SHRINK = 0.66;
const LIKELY_MARGINS = 96;

/** A short piece of maths at its natural size, as in a chip, a table cell or a label. */
export const MathLabel = memo(function MathLabel({ tree, size = mathSize.small, color, inline = true, style }) {
  const { fontScale } = useTheme();
  const { format, spoken } = useWording();
  const drawing = useMemo(() => typeset(tree, { format, inline }), [tree, format, inline]);
  return (
    <View accessible role="img" aria-label={spoken(tree)} style={style}>
      <MathSvg drawing={drawing} size={size * fontScale} color={color} />
    </View>
  );
});

/** A displayed line that takes its container's width. It breaks at = and +, then shrinks, and only then scrolls. */
export const MathView = memo(function MathView({ tree, marks, size = mathSize.line, color, style }) {
  const { fontScale, rtl } = useTheme();
  const { format, spoken } = useWording();
  const [width, onLayout] = useWidth(LIKELY_MARGINS);
  const em = size * fontScale;
  const room = ((width - 2 * BLEED - 1) * UNITS_PER_EM) / em;

  const unbroken = useMemo(() => typeset(tree, { format, marks }), [tree, format, marks]);
  const drawing = useMemo(
    () => (unbroken.width * 0.9 <= room ? unbroken : typeset(tree, { format, marks, maxWidth: room })),
    [unbroken, room, tree, format, marks],
  );
  const label = useMemo(() => spoken(tree), [spoken, tree]);
  const shrink = Math.min(1, room / drawing.width);
  const picture = <MathSvg drawing={drawing} size={em * Math.max(shrink, SMALLEST_SHRINK)} color={color} />;

  return (
    <Directed accessible role="math" aria-label={label} style={style} onLayout={onLayout}>
      {shrink < SMALLEST_SHRINK ? (
        <ScrollView horizontal persistentScrollbar tabIndex={0} contentContainerStyle={{ paddingBottom: 6 }}>
          {picture}
        </ScrollView>
      ) : (
        <View style={{ alignItems: rtl ? 'flex-end' : 'flex-start', overflow: 'hidden' }}>{picture}</View>
      )}
    </Directed>
  );
});
