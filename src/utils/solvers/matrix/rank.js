import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import { frameOf, heatmapOf } from './frames.js';
import { clearBelow, preparePivot } from './pivots.js';
import { rowWork } from './rowOperations.js';
import { begin } from './working.js';
import { A, matrixOf } from './writing.js';

const RANK = W.apply(W.sym('rank'), A);

export function solveRank(arithmetic, a) {
  const derivation = begin(arithmetic, [a], (matrix) => matrix);
  const work = rowWork(arithmetic, derivation, a);
  const pivots = [];
  for (let column = 0; column < a[0].length && pivots.length < a.length; column++) {
    const place = [pivots.length, column];
    if (!preparePivot(arithmetic, work, place)) continue;
    clearBelow(work, place);
    pivots.push(place);
  }

  // A tree of its own for each pivot, since equal entries may share one.
  const rows = work.rows.map((row) => row.map((cell) => ({ ...cell, tree: { ...cell.tree } })));
  const answer = W.eq(RANK, W.num(pivots.length));
  derivation
    .note('matrix.rank.echelon', {}, matrixOf(rows), {
      claim: 'definition',
      changed: pivots.map(([row, column]) => rows[row][column].tree),
    })
    .note('matrix.rank.count', { n: pivots.length }, answer, {
      claim: 'definition',
      frame: frameOf(answer, rows, { changed: pivots }),
    });
  return {
    method: {
      text: msg('matrix.rank.method'),
      formula: W.relation(RANK, '≤', W.apply(W.sym('min'), W.num(a.length), W.num(a[0].length))),
    },
    steps: derivation.steps,
    results: [{ math: answer }],
    values: { rank: pivots.length },
    viz: heatmapOf(frameOf(A, a)),
  };
}
