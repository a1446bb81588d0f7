import { Fragment, useMemo } from 'react';
import { Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
import { UNITS_PER_EM, typesetPieces } from '../../utils/notation/typeset/index.js';
import { AppText, typography, useTheme, useWording } from '../ui/index.js';
import { BLEED, MathSvg } from './MathGlyphs.js';

// STIX has a smaller x-height than system faces.
const MATH_TO_TEXT = 1.12;
const WIDEST_PIECE = 9 * UNITS_PER_EM;
const LIKELY_MARGINS = 120;
const [ISOLATE_LTR, END_ISOLATE, WORD_JOINER] = ['\u2066', '\u2069', '\u2060'];
const IS_WEB = Platform.OS === 'web';

/** A view in text stands on the baseline, so it is only as tall as what lies above that, and the rest hangs below. */
function InlineMath({ drawing, em, color, label }) {
  const size = Math.min(em, ((useWindowDimensions().width - LIKELY_MARGINS) * UNITS_PER_EM) / drawing.width);
  const scale = size / UNITS_PER_EM;
  const frame = { width: drawing.width * scale, height: drawing.height * scale };
  return (
    <View style={frame} {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>
      <MathSvg drawing={drawing} size={size} color={color} style={styles.hanging} />
    </View>
  );
}

/** A message, with its maths typeset in the line. Takes AppText's props. */
export function Sentence({ message, variant = 'body', tone, style, ...props }) {
  const { colors, fontScale } = useTheme();
  const { format, parts, spoken } = useWording();
  const pieces = useMemo(
    () =>
      parts(message).map((part) =>
        typeof part === 'string'
          ? part
          : { label: spoken(part), drawings: typesetPieces(part, { format, maxWidth: WIDEST_PIECE }) },
      ),
    [message, parts, spoken, format],
  );
  const { fontSize, lineHeight } = typography[variant];
  const extents = pieces.flatMap((piece) => piece.drawings ?? []).map(({ height, depth }) => height + depth);
  const tallest = (Math.max(0, ...extents) * fontSize * MATH_TO_TEXT) / UNITS_PER_EM;
  // A phone reads a text as one label; a browser reads its words and the labels of its pictures.
  const label = IS_WEB || extents.length === 0 ? undefined : pieces.map((piece) => piece.label ?? piece).join('');

  return (
    <AppText
      variant={variant}
      tone={tone}
      aria-label={label}
      style={[{ lineHeight: Math.max(lineHeight, tallest + 4) }, style]}
      {...props}
    >
      {pieces.map((piece, i) =>
        typeof piece === 'string' ? (
          piece
        ) : (
          <Fragment key={i}>
            {ISOLATE_LTR}
            {piece.drawings.map((drawing, j) => (
              <Fragment key={j}>
                {j > 0 && ' '}
                <InlineMath
                  drawing={drawing}
                  em={fontSize * MATH_TO_TEXT * fontScale}
                  color={colors[tone]}
                  label={j === 0 && piece.label}
                />
              </Fragment>
            ))}
            {WORD_JOINER + END_ISOLATE}
          </Fragment>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ hanging: { position: 'absolute', top: -BLEED, left: -BLEED } });
