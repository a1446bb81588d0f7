// Writes a plan into a derivation. The line is always `done + factor · (the piece being worked on)`.
import * as C from '../../algebra/canonical.js';
import { orderTerms, toWritten } from '../../algebra/toWritten.js';
import { mapArgs, mentions, plugIn } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';

const SURD = /p\(\d+,1\/2\)/;

const factorsOf = (tree) => (tree.type === 'mul' ? tree.args : [tree]);
const wholeValue = (tree) => (tree.type === 'num' && typeof tree.value.n === 'number' ? tree.value.n : NaN);

/** √3·x/3 as x/√3, which is how tables of integrals print it. */
function withSurdsBelow(written) {
  const tree = mapArgs(written, withSurdsBelow);
  if (tree.type !== 'div' || !mentions(tree, 'x')) return tree;
  const [top, [whole, ...below]] = tree.args.map(factorsOf);
  const surd = top.find((factor) => factor.name === 'sqrt' && wholeValue(whole) % wholeValue(factor.args[0]) === 0);
  if (!surd) return tree;
  const above = top.filter((factor) => factor !== surd);
  const left = wholeValue(whole) / wholeValue(surd.args[0]);
  return W.div(above.length ? W.mul(...above) : W.num(1), W.mul(...(left > 1 ? [W.num(left)] : []), surd, ...below));
}

function writtenIn(letter, a) {
  const tree = SURD.test(a.key) ? withSurdsBelow(toWritten(a)) : toWritten(a);
  return letter === 'x' ? tree : plugIn(tree, 'x', W.sym(letter));
}

const ARRANGEMENT = new Set(['add', 'mul', 'neg', 'group']);

const AS_POWERS = { sqrt: ['pow', 'div', 1, 2], cbrt: ['pow', 'div', 1, 3], exp: ['pow', 'e'] };

function ingredients(tree, found = []) {
  if (tree.type === 'fn' && AS_POWERS[tree.name]) found.push(...AS_POWERS[tree.name]);
  else if (!ARRANGEMENT.has(tree.type)) found.push(tree.name ?? tree.value?.n ?? tree.type);
  for (let i = 0; i < tree.args.length; i++) ingredients(tree.args[i], found);
  return found;
}

/**
 * Whether two written trees differ only in order, brackets and the way a root is written, which is not worth a
 * step.
 */
export function looksAlike(a, b) {
  const wanted = ingredients(a);
  const left = ingredients(b);
  function take(item) {
    const place = left.indexOf(item);
    if (place >= 0) left[place] = undefined;
    return place >= 0;
  }
  return wanted.length === left.length && wanted.every(take);
}

export const termsInOrder = (a) => (a.kind === 'add' ? orderTerms(a) : [a]);

/** A canonical constant times a written tree, with its sign in front and without a factor of 1. */
export function scaled(coefficient, tree) {
  if (C.looksNegative(coefficient)) {
    const size = scaled(C.neg(coefficient), tree);
    return size.type === 'neg' ? size.args[0] : W.neg(size);
  }
  if (C.isOne(coefficient)) return tree;
  return W.mul(toWritten(coefficient), ...factorsOf(tree));
}

/**
 * `letter` stands for the search's x, `taken` lists the letters in use, and `where` says what they stand for.
 * `inParts` keeps the letter u free inside an integration by parts. `forms` holds what this solution has written so far.
 */
export function worksheet(
  derivation,
  { letter, taken = [letter], where = {}, done = [], factor = C.ONE, inParts, forms = new Map() },
) {
  function show(a) {
    if (a.args.length === 0) return writtenIn(letter, a);
    const key = `${letter} ${a.key}`;
    if (!forms.has(key)) forms.set(key, writtenIn(letter, a));
    // A step marks its new terms by identity, so each use gets a root of its own.
    const tree = forms.get(key);
    return W.withArgs(tree, tree.args);
  }
  function shown(params = {}) {
    const written = {};
    for (const name in params) written[name] = params[name].kind ? show(params[name]) : params[name];
    return written;
  }
  function setLine(rule, params, terms, options) {
    const line = done.length ? [...done, ...terms] : terms;
    derivation.step(rule, shown(params), line.length ? W.add(...line) : W.num(0), options);
  }

  const sheet = {
    letter,
    taken,
    where,
    done,
    factor,
    inParts,
    derivation,
    show,
    setLine,
    symbol: W.sym(letter),
    integral: (a) => W.integral(show(a), letter),
    /** a·dx */
    differential(a) {
      const d = W.differential(letter);
      if (C.isConstant(a)) return scaled(a, d);
      return C.looksNegative(a) ? W.neg(W.mul(show(C.neg(a)), d)) : W.mul(show(a), d);
    },
    freeLetter: (choices) => choices.find((choice) => !taken.includes(choice)) ?? `${choices[0]}${taken.length}`,
    changed: (changes, other = derivation) =>
      worksheet(other, Object.assign({ letter, taken, where, done, factor, inParts, forms }, changes)),

    /** Parameters may be canonical nodes, here and in every step of a worksheet. */
    note: (rule, params, math, options) => derivation.note(rule, shown(params), math, options),

    /** Puts written terms in the piece's place. */
    move(rule, params, terms, options) {
      setLine(rule, params, C.isOne(factor) ? terms : [scaled(factor, W.add(...terms))], options);
    },

    /** Puts another integrand, canonical or written, in the piece's place. */
    rewrite(rule, params, integrand, options) {
      sheet.move(rule, params, [W.integral(integrand.kind ? show(integrand) : integrand, letter)], options);
    },

    /** Puts canonical terms, which already include the factor, in the piece's place, and returns them. */
    finish(rule, params, terms, options) {
      setLine(rule, params, terms.map(show), options);
      return terms;
    },

    /** A fresh worksheet for sub-steps. */
    aside: (start) => sheet.changed({ done: [], factor: C.ONE }, derivation.aside(start)),
  };
  return sheet;
}

export const identity = (sheet, left, right) => W.eq(sheet.show(left), sheet.show(right));

/** The side calculation that `write` puts on a fresh worksheet, as sub-steps. */
export function sideSteps(sheet, write) {
  const side = sheet.aside();
  write(side);
  return side.derivation.steps;
}
