// A step may carry a `frame`: the matrix that the heatmap shows once that step is revealed. See plot/heatmap.js.
import { A, B } from './writing.js';

/** `rows` may have gaps, for entries not yet worked out. A cell's `origin` is the sum that gave it. */
export const frameOf = (title, rows, marks) => ({ title, rows, ...marks });

export const heatmapOf = (start) => ({ kind: 'heatmap', start });

/** For a result whose entries each come from entries of A and B, as `link` says: 'same', 'product' or 'transposed'. */
export const linkedHeatmapOf = (title, result, link, operands) => ({
  ...heatmapOf(
    frameOf(
      title,
      result.map((row) => row.map(() => undefined)),
    ),
  ),
  link,
  operands: operands.map((rows, i) => frameOf([A, B][i], rows)),
});

export const placesInRow = (rows, row) => rows[row].map((_, column) => [row, column]);
