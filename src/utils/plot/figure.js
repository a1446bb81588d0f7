// Parts shared by the diagrams of shapes and triangles. A figure is {faces, edges, hidden, marks, measures, labels}:
// all but `labels` are lists of point lists, drawn as filled, solid, dashed, fine and highlighted lines.
import { countNodes, rewrite } from '../expr/traverse.js';
import * as W from '../expr/written.js';
import { clamp } from './viewport.js';

const LABEL_DECIMALS = 2;
const MAX_LABEL_NODES = 6;
const HEIGHT = { least: 130, most: 270 };
const LABEL_HEIGHT = 34;

const shortened = (tree) =>
  rewrite(tree, (node) => (node.type === 'rounded' ? { ...node, decimals: LABEL_DECIMALS } : undefined));

/** `name = value`, short enough to stand beside a line, or the bare name where the quantity is not to be shown. */
export function labelFor(name, quantity) {
  if (!quantity) return W.sym(name);
  const { tree, approx, decimal = W.rounded(approx) } = quantity;
  return W.eq(W.sym(name), shortened(countNodes(tree) <= MAX_LABEL_NODES ? tree : decimal));
}

/** A label's place on the right of a line as it is travelled: at its middle, unless a third point says where. */
export function beside([x0, y0], [x1, y1], [x, y] = [(x0 + x1) / 2, (y0 + y1) / 2]) {
  const length = Math.hypot(x1 - x0, y1 - y0);
  // In pixels, whose y runs down. A label is wider than it is tall, so it clears a steep line more easily than a flat one.
  const [across, down] = [(y1 - y0) / length, (x1 - x0) / length];
  return { x, y, side: [Math.abs(across) > 0.2 ? Math.sign(across) : 0, Math.abs(down) > 0.5 ? Math.sign(down) : 0] };
}

/** The small square in a right angle at `corner`, between the directions at `from` and a quarter turn on. */
export function rightAngleMark([x, y], from, size) {
  const [u, v] = [size * Math.cos(from), size * Math.sin(from)];
  return [
    [x + u, y + v],
    [x + u - v, y + v + u],
    [x - v, y + u],
  ];
}

/** A Plot's {view, inset, height} to hold all the figures at one scale, with `margin` pixels each side for labels. */
export function frameFigures(figures, margin) {
  const points = figures.flatMap(({ edges }) => edges.flat());
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  const [xMin, xMax, yMin] = [Math.min(...xs), Math.max(...xs), Math.min(...ys)];
  const yMax = Math.max(...ys, yMin + 1e-3 * (xMax - xMin));
  return {
    view: { xMin, xMax: Math.max(xMax, xMin + 1e-3 * (yMax - yMin)), yMin, yMax },
    inset: { left: margin, right: margin, top: LABEL_HEIGHT, bottom: LABEL_HEIGHT },
    height: (width) =>
      clamp(((width - 2 * margin) * (yMax - yMin)) / (xMax - xMin) + 2 * LABEL_HEIGHT, HEIGHT.least, HEIGHT.most),
  };
}
