// A short way to write a formula's tree: m`${A} = pi r^2`.
import { parse } from '../expr/parse.js';
import { rewrite } from '../expr/traverse.js';
import * as W from '../expr/written.js';

// Letters that no formula uses stand in for the trees in a template.
const STAND_INS = [...'бгджзилмпфцчшщэюя'];
const LETTERS = [...'abcdfghijklmnpqrstuvwxyzαβθλμσ', ...STAND_INS];

/** Parses a chain of sides joined by =. The parser folds case, so capitals and other notation come in as `${tree}`. */
export function m(strings, ...trees) {
  const text = strings.reduce((joined, piece, i) => `${joined} ${STAND_INS[i - 1]} ${piece}`);
  const fill = (node) => (node.type === 'sym' ? trees[STAND_INS.indexOf(node.name)] : undefined);
  const sides = text.split('=').map((side) => rewrite(parse(side, { letters: LETTERS, plusMinus: true }).tree, fill));
  return sides.length > 1 ? W.eq(...sides) : sides[0];
}

export const [A, B, C, D, F, I, P, S, V, X] = [...'ABCDFIPSVX'].map(W.sym);
export const indexed = (letter, index) =>
  W.subscript(W.sym(letter), typeof index === 'number' ? W.num(index) : W.sym(index));
export const call = (name, ...inputs) => W.apply(typeof name === 'string' ? W.sym(name) : name, ...inputs);

/**
 * The formulas of one category from rows [id, build, meanings, options]. `meanings` reads "r:radius h:height", each
 * name a key under formulas.meaning. An `identity` holds for all values of its letters, and the tests check that.
 */
export const category = (name, defaults, rows) =>
  rows.map(([id, build, meanings, options]) => ({
    id,
    category: name,
    nameKey: `formulas.name.${id}`,
    build,
    variables: meanings
      .split(' ')
      .map((pair) => pair.split(':'))
      .map(([symbol, meaning]) => ({ symbol: symbol.replace(/,/g, ', '), meaningKey: `formulas.meaning.${meaning}` })),
    ...defaults,
    ...options,
  }));

export const IDENTITY = { identity: true };
export const opens = (calculatorKey) => ({ calculatorKey });
