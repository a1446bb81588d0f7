// Breaks a run of boxes into lines. A box with a `penalty` is a gap where a line may break; lower is better.
// Its `lead` gives what then starts the next line, such as the dot of a product that had none.
import { at, row, stack } from './boxes.js';

export const PENALTY = { forced: -1, list: 0, relation: 1, sum: 2, product: 4, bracket: 3 };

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

export function breakLines(boxes, maxWidth) {
  const lines = [];
  for (let start = 0; start < boxes.length;) {
    const indent = boxes[start - 1]?.penalty > PENALTY.list ? INDENT : 0;
    const end = bestBreak(boxes, start, maxWidth - indent);
    lines.push({ box: row([...(boxes[start - 1]?.lead?.() ?? []), ...boxes.slice(start, end)]), indent });
    start = end + 1;
  }
  return lines;
}

/** The lines one below the other, on the first one's baseline. */
export function paragraph(boxes, maxWidth) {
  const placed = [];
  let y = 0;
  for (const { box, indent } of breakLines(boxes, maxWidth)) {
    if (placed.length) y -= Math.max(box.height, 700) + LINE_GAP;
    placed.push(at(box, indent, y));
    y -= Math.max(box.depth, 150);
  }
  return stack(placed);
}
