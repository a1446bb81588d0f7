// The model behind the scatter plot.
import { msg } from '../expr/message.js';
import { viewAround } from './viewport.js';

const PADDING = 0.1;

export const scatterModel = ({ xs, ys }) => ({
  points: xs.map((x, i) => [x, ys[i]]),
  view: viewAround(xs, ys, PADDING),
});

export const scatterSummary = ({ xs, line }, answerShown) => [
  msg('statistics.scatter.points', { n: xs.length }),
  answerShown && msg('statistics.scatter.line', { line }),
];
