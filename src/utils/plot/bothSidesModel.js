// The two sides of an equation as two graphs, for the problem and for each line of the working.
import { compile } from '../expr/compile.js';
import { msg } from '../expr/message.js';
import { mentions, some } from '../expr/traverse.js';
import * as W from '../expr/written.js';
import { shortNumber } from './equationModel.js';
import { frameFunctions } from './framing.js';
import { roundStep, snapTo } from './ticks.js';

const NOTCHES = 100;
const NOISE = 1e-11;

const isDrawable = (line, variable) =>
  line?.type === 'relation' &&
  line.ops.join() === '=' &&
  mentions(line, variable) &&
  !some(line, (node) => node.type === 'pm' || node.name === 'i');

/** The problem, then the line after each step that moved it, as {number, sides}. */
export function stagesOf({ sides, variable }, steps) {
  const moves = steps.flatMap(({ claim, before, after }, i) => {
    const moved = claim === 'sameSolutions' && before && after !== steps[i - 1]?.after;
    return moved && isDrawable(after, variable) ? [{ number: i + 1, sides: after.args }] : [];
  });
  return [{ number: 0, sides }, ...moves];
}

/** The same stretch of the x-axis serves every stage, so that the solutions can be seen to stay where they are. */
export function rangeOf({ roots, complexRoots, excluded }) {
  // The graphs come closest at the real part of a complex root.
  const found = [...roots, ...excluded, ...complexRoots.map(([re, im]) => re + im)];
  const marks = found.length ? found : [0];
  const [low, high] = [Math.min(...marks), Math.max(...marks)];
  const size = Math.max(Math.abs(low), Math.abs(high));
  const alone = roots.length ? 1.25 * size : Math.max(3, 1.25 * size);
  const room = high - low > 1e-9 * size ? 0.6 * (high - low) : alone || 3;
  const [xMin, xMax] = [low - room, high + room];
  const step = roundStep((xMax - xMin) / NOTCHES);
  const [min, max] = [xMin + 4 * step, xMax - 4 * step].map((x) => snapTo(x, step));
  return { xMin, xMax, min, max, step, start: snapTo(xMin + 0.87 * (xMax - xMin), step) };
}

/** The letter for the height of a graph. */
const heightBeside = (variable) => W.sym(variable === 'y' ? 'z' : 'y');

export function bothSidesModel({ variable, roots, excluded }, { sides }, { xMin, xMax }) {
  const functions = sides.map((side) => compile(side, variable));
  const view = frameFunctions(sides, variable, { xs: roots, xMin, xMax });
  const heightAt = (x) => {
    const y = functions[1](x);
    return Math.abs(y) < NOISE * (view.yMax - view.yMin) ? 0 : y;
  };
  const points = [...roots]
    .sort((a, b) => a - b)
    .map((x) => {
      const y = heightAt(x);
      return { x, y, content: W.tuple(shortNumber(x, xMax - xMin), shortNumber(y, view.yMax - view.yMin)) };
    });
  const bans = excluded.map((x) => ({
    x,
    y: view.yMax,
    side: 'right',
    content: W.relation(W.sym(variable), '≠', shortNumber(x)),
  }));
  const names = sides.map((side) => W.eq(heightBeside(variable), side));
  return { variable, sides, names, functions, view, points, bans };
}

/** The notch nearest to a solution gives the solution itself. */
export const probedAt = (position, roots, step) => roots.find((x) => snapTo(x, step) === position) ?? position;

/** The heights of both sides at x, and the same in words. */
export function probe({ variable, functions, view, bans }, x) {
  const height = view.yMax - view.yMin;
  const heights = functions.map((f) => (bans.some((ban) => ban.x === x) ? NaN : f(x)));
  const at = W.eq(W.sym(variable), shortNumber(x, view.xMax - view.xMin));
  if (!heights.every(Number.isFinite)) return { heights, at, summary: msg('graph.fault.undefined', { at }) };
  const [left, right] = heights.map((y) =>
    W.eq(heightBeside(variable), shortNumber(Math.abs(y) < NOISE * height ? 0 : y, height)),
  );
  return { heights, at, summary: msg('equations.graph.probe', { at, left, right }) };
}

export function describeMeeting({ variable, points }, everywhere) {
  if (everywhere) return everywhere;
  if (points.length === 0) return msg('equations.graph.apart');
  const solutions = points.map(({ content }) => W.eq(W.sym(variable), content.args[0]));
  return msg('equations.graph.sidesMeet', { solutions: W.list(...solutions) });
}
