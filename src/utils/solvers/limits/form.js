import * as W from '../../expr/written.js';
import { ABOUT_LIMITS } from './approach.js';

import { isContinuous, notePart } from './laws.js';
import { hasValue, isInfinite, isZero } from './outcome.js';
import { above, below, factorsOf, productOf } from './product.js';

const [ZERO, ONE] = [W.num(0), W.num(1)];
const FORMS = {
  '0/0': W.div(ZERO, ZERO),
  '∞/∞': W.div(W.INFINITY, W.INFINITY),
  '0·∞': W.times(ZERO, W.INFINITY),
  '∞−∞': W.sub(W.INFINITY, W.INFINITY),
  '1^∞': W.pow(ONE, W.INFINITY),
  '0^0': W.pow(ZERO, ZERO),
  '∞^0': W.pow(W.INFINITY, ZERO),
};

export const isQuotientForm = ({ form }) => form === '0/0' || form === '∞/∞';
export const isProductForm = (found) => isQuotientForm(found) || found.form === '0·∞';

function piecesOf({ tree, found, tendencyOf }) {
  if (found.form === '∞−∞')
    return found.parts.filter(isInfinite).map((term) => (term.node.type === 'neg' ? term.parts[0] : term));
  if (!isProductForm(found)) return found.parts;
  const factors = factorsOf(tree);
  const rows = isQuotientForm(found) ? [above(factors), below(factors)] : factors.map((factor) => [factor]);
  return rows.map((row) => tendencyOf(productOf(row))).filter((piece) => isZero(piece) || isInfinite(piece));
}

/** The step that names a goal's indeterminate form, or no step where it has none. */
export function formSteps(goal) {
  const { tree, approach, found } = goal;
  const d = approach.derive(tree);
  const pieces = FORMS[found.form] ? piecesOf(goal).filter((piece) => hasValue(piece) || isInfinite(piece)) : [];
  if (pieces.length === 0) return [];
  const reasons = d.aside();
  const isPlainPole = ({ law, parts }) => law === 'overZero' && parts.every(isContinuous);
  for (const piece of pieces) if (goal.isFirst && !isPlainPole(piece)) notePart(reasons, piece, goal);
  const line = W.lines(...pieces.map((piece) => approach.equation(piece.node, piece)));
  return d.note('limit.form', { form: FORMS[found.form] }, line, { ...ABOUT_LIMITS, substeps: reasons.steps }).steps;
}
