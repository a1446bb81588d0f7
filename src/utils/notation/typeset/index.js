// Typesets a written tree as SVG paths. Lengths are in thousandths of an em.
import { toDisplay } from '../display.js';
import { paths } from './boxes.js';
import { layout, styleOf } from './layout.js';
import { breakLines, paragraph } from './lines.js';

export const UNITS_PER_EM = 1000;

function drawing(box) {
  const [path, markedPath] = paths(box);
  return { width: box.width, height: box.height, depth: box.depth, path, markedPath };
}

const boxesOf = (tree, { format, marks, inline, maxWidth }) =>
  layout(toDisplay(tree, format, marks), { ...styleOf(0, !inline), maxWidth });

/**
 * Returns {width, height, depth, path, markedPath}, with the origin at the left of the first baseline.
 * Options: `format` {locale, decimals}; `marks`, from changedPaths; `inline` for text style; `maxWidth` to break at.
 */
export const typeset = (tree, options = {}) => drawing(paragraph(boxesOf(tree, options), options.maxWidth ?? Infinity));

/** For maths inside a sentence: drawings of at most `maxWidth` where it can be cut, which the text then wraps. */
export function typesetPieces(tree, { maxWidth, format }) {
  return breakLines(boxesOf(tree, { format, inline: true }), maxWidth).map(({ box }) => drawing(box));
}

/** Returns a function (tree, format) that typesets with `options`, and remembers the drawing of each tree. */
export function rememberingTypesetter(options) {
  const known = new WeakMap();
  return (tree, format) => {
    if (known.get(tree)?.format !== format) known.set(tree, { format, drawing: typeset(tree, { ...options, format }) });
    return known.get(tree).drawing;
  };
}
