// Fractions, scripts, roots, brackets and grids, built from finished boxes. `scale` is the size of the text around them.
import { AXIS, RULE, at, centred, glyph, onAxis, row, rule, space, stack } from './boxes.js';

const BRACKET_SIZES = ['', ' s2', ' s4', ' s7', ' s12'];
const ROOT_SIZES = ['', ' s1', ' s3'];

const extent = (box) => box.height + box.depth;

/** The font's nearest size of a sign, stretched to `wanted` in steps that keep the glyph cache small. */
function grown(sign, sizes, wanted, scale) {
  const size = sizes.find((suffix) => extent(glyph(sign + suffix, scale)) * 1.25 >= wanted) ?? sizes[sizes.length - 1];
  const stretch = Math.ceil((20 * wanted) / extent(glyph(sign + size, scale))) / 20;
  return glyph(sign + size, scale, scale * stretch);
}

/** How tall a bracket must be to cover the boxes when centred on the axis. */
export function reach(boxes, scale) {
  const half = Math.max(...boxes.map((box) => Math.max(box.height - AXIS * scale, box.depth + AXIS * scale)));
  return Math.max(920 * scale, 2 * half - 140 * scale);
}

/** One of ( ) [ ] |, `height` tall. */
export function delimiter(sign, height, scale) {
  if (sign === '(' || sign === ')') return onAxis(grown(sign, BRACKET_SIZES, height, scale), scale);
  const thickness = RULE * scale;
  const tall = height + 100 * scale;
  if (sign === '|') return onAxis(stack([at(rule(thickness, tall), 100 * scale)], 256 * scale), scale);
  const serif = rule(220 * scale, thickness * 0.8);
  const left = 70 * scale;
  const stem = at(rule(thickness, tall), sign === '[' ? left : left + serif.width - thickness);
  return onAxis(stack([stem, at(serif, left), at(serif, left, tall - serif.height)], 360 * scale), scale);
}

/** `roomy` is display style. Without `bar` it is a binomial's stack. */
export function fraction(top, bottom, scale, { roomy, bar = true }) {
  const gap = (roomy ? 150 : 80) * scale + (RULE * scale) / 2;
  const margin = 70 * scale;
  const width = Math.max(top.width, bottom.width) + 4 * margin;
  const up = Math.max((roomy ? 600 : 440) * scale, AXIS * scale + gap + top.depth);
  const down = Math.max((roomy ? 640 : 380) * scale, bottom.height + gap - AXIS * scale);
  const line = bar ? [at(rule(width - 2 * margin, RULE * scale), margin, (AXIS - RULE / 2) * scale)] : [];
  return stack([centred(top, width, up), centred(bottom, width, -down), ...line], width);
}

/** Scripts to follow `base`, as a box of their own. `tuck` pulls the lower one under a slanted sign. */
export function scripts(base, { above, below, tuck = 0 }, scale) {
  const placed = [];
  if (above)
    placed.push(at(above, 25 * scale, Math.max(390 * scale, base.height - 330 * scale, above.depth + 150 * scale)));
  if (below)
    placed.push(
      at(below, 10 * scale - tuck, -Math.max(200 * scale, base.depth - 60 * scale, below.height - 370 * scale)),
    );
  const box = stack(placed);
  return { ...box, width: box.width + 35 * scale };
}

/** Limits over and under a sign such as Σ or lim. */
export function withLimits(base, { above, below }, scale) {
  const width = Math.max(base.width, above?.width ?? 0, below.width);
  const gap = 130 * scale;
  const over = above ? [centred(above, width, base.height + gap + above.depth)] : [];
  return stack([centred(base, width, 0), centred(below, width, -base.depth - gap - below.height), ...over], width);
}

export function radical(body, index, scale) {
  const thickness = RULE * scale;
  const top = Math.max(body.height, 600 * scale) + 130 * scale + thickness;
  const sign = grown('√', ROOT_SIZES, top + Math.max(body.depth, 60 * scale) + 40 * scale, scale);
  const left = index ? Math.max(0, index.width - 0.42 * sign.width) : 0;
  const start = left + sign.width - 40 * scale;
  const bar = rule(body.width + 90 * scale, thickness);
  const placed = [at(sign, left, top - sign.height), at(bar, start, top - thickness), at(body, start + 40 * scale)];
  if (index) placed.push(at(index, left + 0.42 * sign.width - index.width, top - 0.36 * extent(sign)));
  return row([stack(placed), space(40 * scale)]);
}

export function overlined(body, scale) {
  return stack([
    at(body, 0),
    at(rule(body.width * 0.8, RULE * scale * 0.85), body.width * 0.16, body.height + 110 * scale),
  ]);
}

/** Rows of boxes in centred columns, with a rule before column `split`. */
export function grid(rows, split, scale) {
  const columnGap = 700 * scale;
  const widths = rows[0].map((_, column) => Math.max(...rows.map((cells) => cells[column].width)));
  const lefts = widths.map((_, column) =>
    widths.slice(0, column).reduce((x, width) => x + width + columnGap, 120 * scale),
  );
  const placed = [];
  let y = 0;
  for (const cells of rows) {
    y -= Math.max(820 * scale, ...cells.map((cell) => cell.height + 150 * scale));
    cells.forEach((cell, column) => placed.push(at(cell, lefts[column] + (widths[column] - cell.width) / 2, y)));
    y -= Math.max(330 * scale, ...cells.map((cell) => cell.depth + 150 * scale));
  }
  if (split) placed.push(at(rule(RULE * scale * 0.7, -y), lefts[split] - columnGap / 2, y));
  const box = stack(placed);
  return onAxis({ ...box, width: box.width + 120 * scale, height: 0, depth: -y }, scale);
}
