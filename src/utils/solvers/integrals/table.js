// The standard integrals.
import * as C from '../../algebra/canonical.js';
import * as W from '../../expr/written.js';
import { byRule } from './plans.js';
import { X, coefficients, hasX, inverse, isExponential, isPowerOfX, powerOf, square } from './shapes.js';

const call = (name) => C.fn(name, X);
const logOfSize = (a) => C.fn('ln', C.abs(a));
const entries = (pairs) => new Map(pairs.map(([f, value]) => [f.key, value]));

// Each of these is a derivative read backwards.
const REVERSED = entries([
  [inverse(X), logOfSize(X)],
  [C.exp(X), C.exp(X)],
  [call('sin'), C.neg(call('cos'))],
  [call('cos'), call('sin')],
  [square(call('sec')), call('tan')],
  [square(call('csc')), C.neg(call('cot'))],
  [C.mul(call('sec'), call('tan')), call('sec')],
  [C.mul(call('csc'), call('cot')), C.neg(call('csc'))],
  [call('sinh'), call('cosh')],
  [call('cosh'), call('sinh')],
  [square(call('sech')), call('tanh')],
  [square(call('csch')), C.neg(call('coth'))],
  [C.mul(call('sech'), call('tanh')), C.neg(call('sech'))],
  [C.mul(call('csch'), call('coth')), C.neg(call('csch'))],
]);

const QUOTED = entries([
  [call('sec'), logOfSize(C.add(call('sec'), call('tan')))],
  [call('csc'), logOfSize(C.sub(call('csc'), call('cot')))],
  [inverse(C.mul(X, C.sqrt(C.sub(square(X), C.ONE)))), C.fn('asec', C.abs(X))],
  [call('sech'), C.fn('atan', call('sinh'))],
  [call('csch'), logOfSize(C.fn('tanh', C.div(X, C.TWO)))],
]);

function powerRule(f) {
  const n = C.exponentOf(f);
  const next = C.add(n, C.ONE);
  const rule = powerOf(f) > 0 && C.isInteger(n) ? 'integral.table.power' : 'integral.table.asPower';
  return byRule(f, C.div(C.pow(X, next), next), rule, () => ({ n, next }));
}

const A = C.sym('a');
const halfLog = (top, bottom) => C.div(logOfSize(C.div(top, bottom)), C.mul(C.TWO, A));

// By the signs of x² and of a², and the power.
const SQUARE_FORMS = {
  '1,1,-1': C.div(C.fn('atan', C.div(X, A)), A),
  '1,-1,-1': halfLog(C.sub(X, A), C.add(X, A)),
  '-1,1,-1': halfLog(C.add(X, A), C.sub(X, A)),
  '-1,1,-0.5': C.fn('asin', C.div(X, A)),
};

function squareForm(f) {
  const power = powerOf(f);
  const [c, b, lead] = ((power === -1 || power === -0.5) && coefficients(C.baseOf(f), 2)) || [];
  const sign = c && C.constantSign(c);
  const general = sign && C.isZero(b) && SQUARE_FORMS[[lead.key, sign, power]];
  if (!general) return undefined;
  const a = C.sqrt(C.abs(c));
  const value = C.substitute(general, A, a);
  if (C.isOne(a)) return byRule(f, value, 'integral.table.quoted');
  const shape = C.pow(C.add(C.mul(lead, square(X)), C.mul(C.num(sign), square(A))), f.args[1]);
  return byRule(f, value, 'integral.table.withA', (sheet) => ({
    formula: W.eq(sheet.integral(shape), sheet.show(general)),
    a: W.eq(W.sym('a'), sheet.show(a)),
  }));
}

/** aˣ, and products such as 2ˣeˣ, which are (2e)ˣ. */
function exponentialRule(f) {
  const factors = C.factorsOf(f);
  if (!factors.every((factor) => isExponential(factor) && C.constantSign(factor.args[0]) > 0)) return undefined;
  if (factors.length === 1 && !C.equals(f.args[1], X)) return undefined;
  const slopes = factors.map(({ args }) => coefficients(args[1], 1)?.[1]);
  if (!slopes.every(Boolean)) return undefined;
  const base = C.mul(...factors.map(({ args }, i) => C.pow(args[0], slopes[i])));
  return C.isOne(base)
    ? undefined
    : byRule(f, C.div(f, C.fn('ln', base)), 'integral.table.exponential', () => ({ base }));
}

/** Takes a constant, or an integrand without a constant factor. */
export function table({ f, range }) {
  if (!hasX(f)) return byRule(f, C.mul(f, X), 'integral.table.constant');
  const reversed = REVERSED.get(f.key);
  if (range?.[0] >= 0 && C.equals(f, inverse(X))) {
    const params = (sheet) => ({ x: X, fact: W.eq(sheet.integral(f), sheet.show(reversed)) });
    return byRule(f, call('ln'), 'integral.table.positiveLog', params);
  }
  if (reversed) return byRule(f, reversed, 'integral.table.reversed', () => ({ f, value: reversed }));
  if (QUOTED.has(f.key)) return byRule(f, QUOTED.get(f.key), 'integral.table.quoted');
  return isPowerOfX(f) ? powerRule(f) : (squareForm(f) ?? exponentialRule(f));
}
