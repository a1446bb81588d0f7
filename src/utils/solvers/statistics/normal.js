import { msg } from '../../expr/message.js';
import * as W from '../../expr/written.js';
import * as C from '../../algebra/canonical.js';
import { toWritten } from '../../algebra/toWritten.js';
import { logNormalCdf } from '../../numeric/normal.js';
import { derive } from '../../steps/derivation.js';
import { probability } from './binomial.js';
import { fromLogarithm, noteChain, withDecimal, writeNumber } from './writing.js';

// Printed tables stop here.
const TABLE_END = 3.5;
// Further out, the logarithm itself has too few digits left, so only a bound is given.
const FAR_TAIL = { z: -100, exponent: -2000 };

const [X, Z, MU, SIGMA] = ['x', 'z', 'μ', 'σ'].map(W.sym);
const ONE = W.num(1);
const Z_SCORE = W.div(W.sub(X, MU), SIGMA);
const phi = (z) => W.apply(W.sym('Φ'), z);

const METHOD = {
  text: msg('statistics.normal.method'),
  formula: W.lines(W.eq(Z, Z_SCORE), W.eq(probability('≤', X), phi(Z))),
};

function formsOf(value) {
  if (!C.isNum(value)) return [toWritten(value), W.rounded(C.toNumber(value))];
  return withDecimal(writeNumber(value.value, 'whole'), value.value);
}

/** Notes Φ(z), and returns the parts of the relation that follow the name of the probability. */
function noteArea(work, score, z, name) {
  const [written] = formsOf(score);
  const quoted = { claim: 'definition' };
  if (C.isZero(score)) {
    const half = W.exactDecimal(C.HALF.value);
    work.note('statistics.normal.middle', {}, W.eq(name, phi(written), half), quoted);
    return ['=', half];
  }
  const area =
    z < FAR_TAIL.z ? ['<', W.pow(W.num(10), W.num(FAR_TAIL.exponent))] : ['=', fromLogarithm(logNormalCdf(z))];
  if (z > 0 || z < -TABLE_END) {
    const rule = Math.abs(z) > TABLE_END ? 'statistics.normal.tail' : 'statistics.normal.lookUp';
    work.note(rule, { z: written }, W.relation(name, '=', phi(written), ...area), quoted);
    return area;
  }
  const [mirrored] = formsOf(C.neg(score));
  const other = fromLogarithm(logNormalCdf(-z));
  const reflected = W.eq(phi(written), W.sub(ONE, phi(mirrored)));
  work.note('statistics.normal.symmetry', { z: written, mirrored }, reflected, quoted);
  work.note('statistics.normal.lookUp', { z: mirrored }, W.eq(phi(mirrored), other), quoted);
  work.note('statistics.normal.subtract', {}, W.relation(name, '=', W.sub(ONE, other), ...area));
  return area;
}

/** Takes the fields' values. */
export function solveNormal({ x, mean, sd }) {
  const work = derive();
  const gap = C.sub(x.exact, mean.exact);
  const score = C.div(gap, sd.exact);
  const z = C.toNumber(score);

  const gapForms = formsOf(gap);
  const distance = W.eq(W.sub(X, MU), W.sub(x.tree, mean.tree), gapForms[0]);
  work.note('statistics.normal.distance', { x: x.tree, mean: mean.tree }, distance);
  const quotient = [W.div(gapForms[0], sd.tree), ...formsOf(score)];
  noteChain(work, 'statistics.normal.score', { sd: sd.tree }, [Z, Z_SCORE], quotient);
  const name = probability('≤', x.tree);
  const area = noteArea(work, score, z, name);

  return {
    method: METHOD,
    steps: work.steps,
    results: [
      { label: msg('statistics.label.probability'), math: W.relation(name, ...area) },
      { label: msg('statistics.label.zScore'), math: W.eq(Z, ...formsOf(score)) },
    ],
    values: { cdf: Math.exp(logNormalCdf(z)) },
  };
}
