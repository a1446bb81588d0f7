import { useMemo } from 'react';
import { Platform } from 'react-native';
import { G, Rect, Text } from 'react-native-svg';
import { UNITS_PER_EM, rememberingTypesetter } from '../../utils/notation/typeset/index.js';
import { placeLabels } from '../../utils/plot/placeLabels.js';
import { MathGlyphs } from '../math/index.js';
import { mathSize, memoByValue, useTheme, useWording } from '../ui/index.js';
import { usePaced } from './Paced.js';

const PADDING = 2;
const WORD_SIZE = 0.86;
const LARGEST_SCALE = 1.5;
const NO_LABELS = [];

/** A browser would otherwise set SVG text in a serif face. */
export const SYSTEM_FONT = Platform.OS === 'web' ? 'system-ui, sans-serif' : undefined;

/** Text in a picture follows the font scale only so far, or it would leave no room for the picture. */
export const usePlotFontScale = () => Math.min(useTheme().fontScale, LARGEST_SCALE);

// SVG text cannot be measured on a phone. From U+2E80 on, scripts are a full em wide.
const wordWidth = (text) => [...text].reduce((sum, character) => sum + (character >= '\u2E80' ? 1 : 0.6), 0);

const drawingOf = rememberingTypesetter({ inline: true });

const isSameKind = (a, b) => a && b && a.content.type === b.content.type;

/** During a drag, labels move in every frame but keep their `paced` content, unless one has come or gone. */
function withContentOf(paced, labels) {
  if (paced?.length !== labels.length) return labels;
  return labels.map((label, i) => (isSameKind(label, paced[i]) ? { ...label, content: paced[i].content } : label));
}

function measured(content, em, format) {
  if (typeof content === 'string')
    return { width: wordWidth(content) * WORD_SIZE * em, height: em, baseline: 0.8 * em };
  const drawing = drawingOf(content, format);
  const scale = em / UNITS_PER_EM;
  const baseline = drawing.height * scale;
  return { drawing, width: drawing.width * scale, height: baseline + drawing.depth * scale, baseline };
}

/**
 * Places a Plot's `labels`. Each is {x, y, content, color?, side?, gap?}: `content` is a written tree or a string;
 * `side` is where it would like to be: 'above', 'below', 'left', 'right', 'aboveRight' and so on, 'centre', or a
 * direction [across, down]; `gap` adds pixels, as beside a Handle. False entries are skipped. Earlier labels choose
 * first, and one whose point is out of sight, or that finds no free place, is left out.
 */
export function usePlacedLabels(labels, frame, avoid) {
  const { format } = useWording();
  const em = mathSize.label * usePlotFontScale();
  const paced = usePaced(labels);
  return useMemo(() => {
    if (!labels?.length) return NO_LABELS;
    const { toX, toY, fromX, width, height } = frame;
    const sized = withContentOf(paced, labels)
      .filter(Boolean)
      .map((label) => ({ ...label, x: toX(label.x), y: toY(label.y) }))
      .filter(({ x, y }) => x >= -1 && x <= width + 1 && y >= -1 && y <= height + 1)
      .map((label) => {
        const size = measured(label.content, em, format);
        return { ...label, ...size, em, width: size.width + 2 * PADDING, height: size.height + 2 * PADDING };
      });
    const boxes = placeLabels(
      sized,
      frame,
      avoid?.map((f) => (x) => toY(f(fromX(x)))),
    );
    return sized.flatMap((label, i) => (boxes[i] ? [{ ...label, ...boxes[i] }] : []));
  }, [labels, paced, frame, avoid, em, format]);
}

const LabelFace = memoByValue(function LabelFace({ content, drawing, color, width, height, baseline, em }) {
  const { colors } = useTheme();
  const fill = color ?? colors.ink;
  return (
    <>
      <Rect width={width} height={height} rx={4} fill={colors.surface} fillOpacity={0.82} />
      {drawing ? (
        <MathGlyphs drawing={drawing} size={em} x={PADDING} y={PADDING + baseline} color={fill} />
      ) : (
        <Text
          x={width / 2}
          y={PADDING + baseline}
          textAnchor="middle"
          fontFamily={SYSTEM_FONT}
          fontSize={WORD_SIZE * em}
          fill={fill}
        >
          {content}
        </Text>
      )}
    </>
  );
});

/** A label that only moves keeps its face. */
const Label = memoByValue(function Label({ left, top, x, y, side, ...face }) {
  return (
    <G transform={`translate(${left} ${top})`}>
      <LabelFace {...face} />
    </G>
  );
});

export const Labels = ({ placed }) => placed.map((label, i) => <Label key={i} {...label} />);
