// The Graph tab in words. A curve's `name` is its letter, as a written tree.
import * as Q from '../../number/rational.js';
import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { roundStep, snapTo } from '../../plot/ticks.js';

/** An end of the view, to about a hundredth of its size. */
export const viewEnd = (value, min, max) => W.exactDecimal(Q.fromNumber(snapTo(value, roundStep((max - min) / 200))));

const range = (letter, min, max) => W.relation(viewEnd(min, min, max), '≤', W.sym(letter), '≤', viewEnd(max, min, max));

/** One sentence for points of interest of the same kind on the same curves. */
export function describePoints(points) {
  const [{ kind, curves }] = points;
  const names = { name: curves[0].name, ...(curves[1] && { other: curves[1].name }) };
  return msg(`graph.summary.${kind}`, { ...names, points: W.list(...points.map(({ pair }) => pair)) });
}

export function describeGraph(curves, { points, crowded }, { xMin, xMax, yMin, yMax }) {
  const about = (kind, curve, other = curve) => {
    const found = points.filter(
      (point) => point.kind === kind && point.curves[0] === curve && point.curves.includes(other),
    );
    return found.length > 0 && describePoints(found);
  };
  return [
    msg('graph.summary.view', { across: range('x', xMin, xMax), up: range('y', yMin, yMax) }),
    ...curves.flatMap((curve) => [
      about('root', curve) || (!crowded.includes(curve.tree) && msg('graph.summary.noRoot', { name: curve.name })),
      about('intercept', curve),
    ]),
    ...curves.flatMap((curve, i) => curves.slice(i + 1).map((other) => about('intersection', curve, other))),
    crowded.length > 0 && msg('graph.tooMany'),
  ].filter(Boolean);
}

/** The functions, their summary and the evaluation if there is one, as a solution for Copy and Share. */
export const graphAsSolution = (curves, summary, evaluation) => ({
  steps: [],
  warnings: [],
  ...evaluation,
  problem: W.lines(...curves.map(({ definition }) => definition)),
  results: [...(evaluation?.results ?? []), ...summary.map((text) => ({ text }))],
});
