import { Fragment, memo, useMemo } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { UNITS_PER_EM, typesetPieces } from '../../utils/notation/typeset/index.js';
import { AppText, typography, useTheme, useWording } from '../ui/index.js';
import { BLEED, MathSvg } from './MathGlyphs.js';

// STIX has a smaller x-height than system faces.
const MATH_TO_TEXT = 1.12;
const WIDEST_PIECE = 9 * UNITS_PER_EM;
const LIKELY_MARGINS = 120;
const [ISOLATE_LTR, END_ISOLATE] = ['\u2066', '\u2069'];
const PUNCTUATION = /^[.,:;)?!，。、：；）،؛।]*/;
const IS_WEB = Platform.OS === 'web';

/** A view in text stands on the baseline, so it is only as tall as what lies above that, and the rest hangs below. */
function InlineMath({ drawing, em, color, label }) {
  const size = Math.min(em, ((useTheme().windowWidth - LIKELY_MARGINS) * UNITS_PER_EM) / drawing.width);
  const scale = size / UNITS_PER_EM;
  const frame = { width: drawing.width * scale, height: drawing.height * scale };
  return (
    <View style={frame} {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>
      <MathSvg drawing={drawing} size={size} color={color} style={styles.hanging} />
    </View>
  );
}

/** Text and typeset maths in turn. Punctuation after maths moves into it, so that it never starts a line. */
function toPieces(parts, { format, spoken }) {
  return parts.map((part, i) => {
    if (typeof part === 'string') return typeof parts[i - 1] === 'object' ? part.replace(PUNCTUATION, '') : part;
    const [punctuation] = PUNCTUATION.exec(typeof parts[i + 1] === 'string' ? parts[i + 1] : '');
    return { label: spoken(part), punctuation, drawings: typesetPieces(part, { format, maxWidth: WIDEST_PIECE }) };
  });
}

/** A message, with its maths typeset in the line. Takes AppText's props. */
export const Sentence = memo(function Sentence({ message, variant = 'body', tone, style, ...props }) {
  const { colors, fontScale } = useTheme();
  const wording = useWording();
  const pieces = useMemo(() => toPieces(wording.parts(message), wording), [message, wording]);
  const { fontSize, lineHeight } = typography[variant];
  const extents = pieces.flatMap((piece) => piece.drawings ?? []).map(({ height, depth }) => height + depth);
  const tallest = (Math.max(0, ...extents) * fontSize * MATH_TO_TEXT) / UNITS_PER_EM;
  // A phone reads a text as one label; a browser reads its words and the labels of its pictures.
  const label =
    IS_WEB || extents.length === 0
      ? undefined
      : pieces.map((piece) => (piece.drawings ? piece.label + piece.punctuation : piece)).join('');

  const maths = ({ drawings, label: spoken, punctuation }) =>
    drawings.map((drawing, i) => (
      <Fragment key={i}>
        {i === 0 ? ISOLATE_LTR : ' '}
        <Text style={IS_WEB && styles.unbroken}>
          <InlineMath
            drawing={drawing}
            em={fontSize * MATH_TO_TEXT * fontScale}
            color={colors[tone]}
            label={i === 0 && spoken}
          />
          {i === drawings.length - 1 && END_ISOLATE + punctuation}
        </Text>
      </Fragment>
    ));

  return (
    <AppText
      variant={variant}
      tone={tone}
      aria-label={label}
      style={[{ lineHeight: Math.max(lineHeight, tallest + 4) }, style]}
      {...props}
    >
      {pieces.map((piece, i) => (typeof piece === 'string' ? piece : <Fragment key={i}>{maths(piece)}</Fragment>))}
    </AppText>
  );
});

const styles = StyleSheet.create({
  hanging: { position: 'absolute', top: -BLEED, left: -BLEED },
  unbroken: { whiteSpace: 'nowrap' },
});
