// A function above its derivative, and for a second derivative above that too, all on one stretch of the x-axis.
import { withinBudget } from '../number/budget.js';
import { compile } from '../expr/compile.js';
import { msg } from '../expr/message.js';
import * as W from '../expr/written.js';
import { slopeNear } from '../numeric/slopeNear.js';
import { valueNear } from '../numeric/valueNear.js';
import { breaksOf } from './curveModel.js';
import { shortNumber } from './equationModel.js';
import { frameFunctions } from './framing.js';
import { roundStep, snapTo } from './ticks.js';
import { scaleView } from './viewport.js';

const NOTCHES = 120;
const MOST_SPECIAL_POINTS = 12;
const SPECIAL_POINT_BUDGET = 3000;
const NOISE = 1e-11;

function nameOf({ variable, antiderivative }, level) {
  const letter = (name) => W.sym(variable === name ? 'g' : name);
  const name = antiderivative ? letter(level ? 'f' : 'F') : level ? W.prime(letter('f'), variable, level) : letter('f');
  return W.apply(name, W.sym(variable));
}

/** The heights at a pole, a corner or an edge, where the formulas alone would mislead, and what is wrong there. */
function specialPoint({ variable, antiderivative }, trees, x) {
  const heights = trees.map((tree) => valueNear(tree, variable, x));
  if (Number.isNaN(heights[antiderivative ? 1 : 0])) return { x, heights: trees.map(() => NaN), fault: 'undefined' };
  let fault;
  for (let level = 1; level < trees.length && !antiderivative; level++) {
    const found = fault ? {} : slopeNear(trees[level - 1], variable, x);
    fault ??= found.fault;
    heights[level] = found.slope ?? NaN;
  }
  return { x, heights, fault };
}

/** A notch to start on, right of the middle if it can be, where every curve is in sight. */
function startOf(levels, { xMin, xMax }, step) {
  const notches = [0.68, 0.6, 0.76, 0.4, 0.52, 0.3, 0.85, 0.2].map((share) =>
    snapTo(xMin + share * (xMax - xMin), 5 * step),
  );
  const isSeen = (x) => levels.every(({ f, view }) => f(x) > view.yMin && f(x) < view.yMax);
  return notches.find(isSeen) ?? notches[0];
}

/** Landmarks at 0 and 1 alone, as for ln x, would leave too little of the curve to drag along. */
function stretchOf(tree, variable) {
  const view = frameFunctions([tree], variable, { xs: [0] });
  const width = view.xMax - view.xMin;
  return width > 1 && width < 2 ? scaleView(view, 3) : view;
}

export function tangentModel(viz) {
  const { tree, variable, order, derivative, answer, antiderivative } = viz;
  const trees = order === 2 ? [tree, derivative, answer] : [tree, derivative];
  const given = antiderivative ? derivative : tree;
  const domain = compile(given, variable);
  const { xMin, xMax } = stretchOf(given, variable);
  const levels = trees.map((each, level) => {
    const formula = compile(each, variable);
    return {
      tree: each,
      // 1/x is the derivative of ln x only where ln x has values.
      f: (x) => (Number.isNaN(domain(x)) ? NaN : formula(x)),
      name: nameOf(viz, level),
      isAnswer: each !== given,
      view: frameFunctions([each], variable, { xMin, xMax }),
    };
  });
  const step = roundStep((xMax - xMin) / NOTCHES);
  const breaks = new Set(trees.flatMap((each) => breaksOf(each, variable, xMin, xMax) ?? []));
  const special = [...breaks]
    .slice(0, MOST_SPECIAL_POINTS)
    .map((x) => withinBudget(SPECIAL_POINT_BUDGET, () => specialPoint(viz, trees, x)))
    .filter(Boolean);
  const [min, max] = [xMin + 3 * step, xMax - 3 * step].map((x) => snapTo(x, step));
  return { variable, levels, special, min, max, step, start: startOf(levels, { xMin, xMax }, step) };
}

/** {x, heights, fault?} at a notch. The notch nearest to a special point gives that point. */
export function readAt({ levels, special, step }, position) {
  const exception = special.find(({ x }) => snapTo(x, step) === position);
  if (exception) return exception;
  const heights = levels.map(({ f }) => f(position));
  return { x: position, heights, fault: heights.every(Number.isFinite) ? undefined : 'undefined' };
}

export function describeReading({ variable, levels }, { x, heights, fault }) {
  const { xMin, xMax } = levels[0].view;
  const where = W.eq(W.sym(variable), shortNumber(x, xMax - xMin));
  const slopes = levels.slice(1).flatMap(({ view, name }, i) => {
    const [slope, span] = [heights[i + 1], view.yMax - view.yMin];
    if (!Number.isFinite(slope)) return [];
    const shown = shortNumber(Math.abs(slope) < NOISE * span ? 0 : slope, span);
    const value = W.eq(W.apply(name.args[0], where.args[1]), shown);
    return [msg('limit.picture.slope', { curve: levels[i].name, slope: value })];
  });
  return fault ? [...slopes, msg(`graph.fault.${fault}`, { at: where })] : slopes;
}

/** Short strokes [[from, to], …] with the slope `f` across a frame: the directions that an antiderivative follows. */
export function slopeField(f, { width, height, fromX, fromY, xScale, yScale }) {
  const [spacing, halfLength] = [30, 8];
  const strokes = [];
  for (let across = spacing / 2; across < width; across += spacing) {
    const angle = Math.atan((f(fromX(across)) * yScale) / xScale);
    const [dx, dy] = [halfLength * Math.cos(angle), -halfLength * Math.sin(angle)];
    for (let down = spacing / 2; down < height && !Number.isNaN(angle); down += spacing)
      strokes.push([-1, 1].map((end) => [fromX(across + end * dx), fromY(down + end * dy)]));
  }
  return strokes;
}
