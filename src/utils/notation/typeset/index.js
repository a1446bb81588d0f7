// Typesets a written tree as SVG paths. Lengths are in thousandths of an em.
import { toDisplay } from '../display.js';
import { at, paths, row, stack } from './boxes.js';
import { PENALTY, layout, styleOf } from './layout.js';

export const UNITS_PER_EM = 1000;

const INDENT = 700;
const LINE_GAP = 380;

/** The gap to break at in a line that starts at `start` and is too wide: the best kind that leaves it well filled. */
function bestBreak(boxes, start, maxWidth) {
  let best;
  let width = 0;
  for (let i = start; i < boxes.length; i++) {
    const { penalty } = boxes[i];
    if (penalty === PENALTY.forced && (width <= maxWidth || !best)) return i;
    if (penalty >= 0 && i > start) {
      if (width > maxWidth) return best?.index ?? i;
      const cost = penalty + 3 * (1 - width / maxWidth) ** 2;
      if (!best || cost <= best.cost) best = { index: i, cost };
    }
    if (penalty === PENALTY.forced) return best.index;
    width += boxes[i].width;
  }
  return width > maxWidth && best ? best.index : boxes.length;
}

function breakLines(boxes, maxWidth) {
  const lines = [];
  for (let start = 0; start < boxes.length;) {
    const indent = boxes[start - 1]?.penalty > PENALTY.list ? INDENT : 0;
    const end = bestBreak(boxes, start, maxWidth - indent);
    lines.push({ box: row(boxes.slice(start, end)), indent });
    start = end + 1;
  }
  return lines;
}

function drawing(box) {
  const [path, markedPath] = paths(box);
  return { width: box.width, height: box.height, depth: box.depth, path, markedPath };
}

const boxesOf = (tree, { format, marks, inline }) => layout(toDisplay(tree, format, marks), styleOf(0, !inline));

/**
 * Returns {width, height, depth, path, markedPath}, with the origin at the left of the first baseline.
 * Options: `format` {locale, decimals}; `marks`, from changedPaths; `inline` for text style; `maxWidth` to break at.
 */
export function typeset(tree, { maxWidth = Infinity, ...options } = {}) {
  const placed = [];
  let y = 0;
  for (const { box, indent } of breakLines(boxesOf(tree, options), maxWidth)) {
    if (placed.length) y -= Math.max(box.height, 700) + LINE_GAP;
    placed.push(at(box, indent, y));
    y -= Math.max(box.depth, 150);
  }
  return drawing(stack(placed));
}

/** For maths inside a sentence: drawings of at most `maxWidth` where it can be cut, which the text then wraps. */
export function typesetPieces(tree, { maxWidth, format }) {
  return breakLines(boxesOf(tree, { format, inline: true }), maxWidth).map(({ box }) => drawing(box));
}
