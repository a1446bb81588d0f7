import * as W from '../expr/written.js';
import { A, B, I, IDENTITY, call, category, m, opens } from './notation.js';

const grid = (letters, options) =>
  W.matrix(
    letters.split(' ').map((row) => [...row].map(W.sym)),
    options,
  );
const entry = (name, ...indices) => W.subscript(W.sym(name), W.mul(...indices.map(W.sym)));
const det = (a) => call('det', a);
const transposed = (a) => W.pow(a, W.sym('T'));
const uses = (name, options) => ({ ...opens(`matrix/${name}`), ...options });
const ENTRY = 'i,j:position';
const SQUARE = 'A,B:square';

export const MATRIX = category('matrix', {}, [
  [
    'matrixSum',
    () => m`${entry('c', 'i', 'j')} = ${entry('a', 'i', 'j')} + ${entry('b', 'i', 'j')}`,
    `a,b,c:entries ${ENTRY}`,
    uses('add'),
  ],
  [
    'matrixProduct',
    () => W.eq(entry('c', 'i', 'j'), W.sum(W.mul(entry('a', 'i', 'k'), entry('b', 'k', 'j')), m`k = 1`, m`n`)),
    `a,b,c:entries ${ENTRY}`,
    uses('multiply'),
  ],
  [
    'transposeOfProduct',
    () => W.eq(transposed(W.mul(A, B)), W.mul(transposed(B), transposed(A))),
    'A,B:matrices',
    uses('transpose', IDENTITY),
  ],
  [
    'determinant2',
    () => W.eq(grid('ab cd', { bars: true }), m`a d - b c`),
    'a,b,c,d:entries',
    uses('determinant', IDENTITY),
  ],
  [
    'determinant3',
    () => W.eq(grid('abc pqr xyz', { bars: true }), m`a(q z - r y) - b(p z - r x) + c(p y - q x)`),
    'a…z:entries',
    uses('determinant', IDENTITY),
  ],
  [
    'cofactorExpansion',
    () => W.eq(det(A), W.sum(m`(-1)^(i + j) ${entry('a', 'i', 'j')} ${entry('M', 'i', 'j')}`, m`j = 1`, m`n`)),
    `M:minor ${ENTRY}`,
    uses('determinant'),
  ],
  ['determinantOfProduct', () => W.eq(det(W.mul(A, B)), W.mul(det(A), det(B))), SQUARE, uses('determinant', IDENTITY)],
  [
    'inverse2',
    () =>
      m`${grid('ab cd')}^-1 = 1/(a d - b c) ${W.matrix([
        [m`d`, m`-b`],
        [m`-c`, m`a`],
      ])}`,
    'a,b,c,d:entries',
    uses('inverse', IDENTITY),
  ],
  ['inverseOfProduct', () => m`(${A} ${B})^-1 = ${B}^-1 ${A}^-1`, 'A,B:invertible', uses('inverse', IDENTITY)],
  ['cramer', () => W.eq(entry('x', 'i'), W.div(det(entry('A', 'i')), det(A))), 'Aᵢ:cramerColumn', uses('determinant')],
  ['eigenvalueEquation', () => m`${A} v = λ v`, 'λ:eigenvalue v:eigenvector', uses('eigenvalues')],
  ['characteristicEquation', () => W.eq(det(m`${A} - λ ${I}`), m`0`), 'λ:eigenvalue I:identity', uses('eigenvalues')],
  ['rankNullity', () => m`r + k = n`, 'r:rank k:nullity n:columns', uses('rank')],
]);
