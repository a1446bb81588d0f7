// The matrix heatmap. A frame is {title, rows, split?, pivot?, covered?, changed?, focus?, source?}: `rows` holds cells
// {tree, origin?, operation?} or gaps, the marks are [row, column] places, and `covered` crosses out the pivot's lines.
// `source` is the row that a row operation takes a multiple of.
import * as Q from '../number/rational.js';
import { evaluateConstant } from '../expr/compile.js';
import { msg } from '../expr/message.js';
import * as W from '../expr/written.js';

const samePlace = (a, b) => Boolean(a && b) && a[0] === b[0] && a[1] === b[1];

/** The starting frame and those of the revealed steps, each with the number of its `step`. */
export function framesOf(viz, steps, revealed) {
  const ofStep = ({ frame = [] }, i) => [frame].flat().map((one) => ({ ...one, step: i + 1 }));
  return [{ ...viz.start, step: 0 }, ...steps.slice(0, revealed).flatMap(ofStep)];
}

const values = new WeakMap();
function valueOf({ tree }) {
  if (!values.has(tree)) values.set(tree, evaluateConstant(tree));
  return values.get(tree);
}

const cellsOf = ({ rows }) => rows.flat().filter(Boolean);

/** Whether the entry at [i, j] of an operand went into the result's entry at [row, column]. */
const FEEDS = {
  same: (_, place, chosen) => samePlace(place, chosen),
  transposed: (_, [i, j], chosen) => samePlace([j, i], chosen),
  product: (operand, [i, j], [row, column]) => (operand === 0 ? i === row : j === column),
};

/** In a row operation of this very step, the entry of the other row that was used. */
function usedInRowOperation(frame, place, chosen) {
  const { operation } = frame.rows[chosen[0]][chosen[1]];
  return operation === frame.title && frame.source !== chosen[0] && samePlace(place, [frame.source, chosen[1]]);
}

function panelOf(frame, limit, marksAt) {
  const rows = frame.rows.map((row, i) =>
    row.map((cell, j) => ({
      place: [i, j],
      tree: cell?.tree,
      level: cell ? valueOf(cell) / limit : 0,
      ...marksAt([i, j]),
    })),
  );
  return { title: frame.title, split: frame.split, rows };
}

function summaryOf(frame, chosen) {
  const cells = cellsOf(frame).sort((a, b) => valueOf(a) - valueOf(b));
  if (cells.length === 0) return [msg('matrix.heatmap.waiting')];
  const size = `${frame.rows.length}×${frame.rows[0].length}`;
  const entryAt = ([i, j], value) => msg('matrix.heatmap.entry', { row: i + 1, column: j + 1, value });
  const { pivot, covered, rows } = frame;
  const { origin, operation, tree } = (chosen && rows[chosen[0]][chosen[1]]) ?? {};
  return [
    chosen && entryAt(chosen, operation ? W.list(operation, origin) : (origin ?? tree)),
    pivot &&
      !covered &&
      msg('solution.labelled', {
        label: msg('matrix.heatmap.pivot'),
        value: entryAt(pivot, rows[pivot[0]][pivot[1]].tree),
      }),
    msg('matrix.heatmap.range', { size, min: cells[0].tree, max: cells[cells.length - 1].tree }),
  ].filter(Boolean);
}

/**
 * What to draw for `frame` with the entry at `picked` chosen: {main, operands, marks, limit, chosen, summary}. A cell's
 * `level` runs from −1 to 1 on a scale centred on zero, which all the panels share.
 */
export function heatmapModel({ operands = [], link }, frame, picked) {
  const chosen = [picked, frame.focus].find((place) => place && frame.rows[place[0]]?.[place[1]]);
  const limit = Math.max(...[frame, ...operands].flatMap(cellsOf).map((cell) => Math.abs(valueOf(cell)))) || 1;
  const { pivot, covered, changed = [] } = frame;
  const linesShared = (place) => place.filter((index, axis) => index === pivot[axis]).length;
  const main = panelOf(frame, limit, (place) => ({
    chosen: samePlace(place, chosen),
    pivot: samePlace(place, pivot),
    marked: covered ? linesShared(place) === 0 : changed.some((other) => samePlace(place, other)),
    source: Boolean(chosen) && usedInRowOperation(frame, place, chosen),
    faded: Boolean(covered) && linesShared(place) === 1,
  }));
  const operandPanel = (operand, index) =>
    panelOf(operand, limit, (place) => {
      const source = Boolean(chosen) && FEEDS[link](index, place, chosen);
      return { source, faded: Boolean(chosen) && !source };
    });
  const operandPanels = operands.map(operandPanel);
  const isInUse = (mark) => [main, ...operandPanels].some(({ rows }) => rows.flat().some((cell) => cell[mark]));
  return {
    main,
    operands: operandPanels,
    marks: [...(covered ? [] : ['pivot']), 'marked', 'source'].filter(isInUse),
    limit: W.rounded(Q.fromNumber(limit), { decimals: 2 }),
    chosen,
    summary: summaryOf(frame, chosen),
  };
}
