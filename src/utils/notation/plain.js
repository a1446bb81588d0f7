// One line of plain text. An expression's text parses back to the same value.
import { FUNCTIONS } from '../expr/functions.js';
import { rowsOf } from '../expr/traverse.js';
import { isFunctionPower, toDisplay } from './display.js';

export const CONSTANT_SIGNS = { pi: 'π', e: 'e', i: 'i', inf: '∞', ellipsis: '…' };
export const SIDE_SIGNS = { both: '', left: '−', right: '+' };

const TIGHT = new Set([
  'digits',
  'sym',
  'const',
  'group',
  'subscript',
  'overline',
  'apply',
  'fn',
  'logBase',
  'binomial',
  'differential',
]);

/** Whether a slash after it would seem to divide only its last part. */
const endsLoosely = ({ type, args }) =>
  ['add', 'div', 'limit', 'integral', 'sum'].includes(type) ||
  (['neg', 'mul'].includes(type) && endsLoosely(args[args.length - 1]));

function print(root, ascii) {
  const inBrackets = (node) => (node.type === 'group' ? text(node) : `(${text(node)})`);
  const tight = (node) => (TIGHT.has(node.type) ? text(node) : inBrackets(node));
  const script = (node) => (node.args.length === 0 ? text(node) : inBrackets(node));
  const bounds = (lower, upper) => (lower ? `_${script(lower)}^${script(upper)}` : '');
  const joined = (items, separator) => items.map(text).join(`${separator} `);

  function product({ args, signs }) {
    return args.reduce((line, factor, i) => {
      const next = factor.type === 'div' && i < args.length - 1 && !signs[i + 1] ? inBrackets(factor) : text(factor);
      if (i === 0) return next;
      if (signs[i]) return `${line} ${ascii ? '*' : signs[i]} ${next}`;
      const touches =
        (args[i - 1].type === 'digits' && !/^[a-z]{3}|^ln/.test(next)) || (next[0] === '(' && /\)$|^\w$/.test(line));
      return line + (touches ? '' : ' ') + next;
    }, '');
  }

  function call({ name, args: [input] }, exponent = '') {
    if (name === 'sqrt' && !ascii) return `√${inBrackets(input)}`;
    return `${ascii ? name : (FUNCTIONS[name].shown ?? name)}${exponent}${inBrackets(input)}`;
  }

  function text(node) {
    const [a, b, c] = node.args;
    switch (node.type) {
      case 'digits':
        return node.text;
      case 'sym':
        return node.name;
      case 'const':
        return ascii ? node.name : CONSTANT_SIGNS[node.name];
      case 'neg':
        return `-${text(a)}`;
      case 'pm':
        return `±${text(a)}`;
      case 'add':
        return node.args
          .map((term, i) => (i === 0 ? text(term) : text(term).replace(/^[-±]?/, (sign) => ` ${sign || '+'} `)))
          .join('');
      case 'mul':
        return product(node);
      case 'div':
        return `${endsLoosely(a) ? inBrackets(a) : text(a)}/${b.type === 'pow' ? text(b) : tight(b)}`;
      case 'pow':
        return isFunctionPower(node) && !ascii ? call(a, `^${text(b)}`) : `${text(a)}^${script(b)}`;
      case 'fn':
        return call(node);
      case 'logBase':
        return ascii ? `(ln${inBrackets(a)}/ln${inBrackets(b)})` : `log_${script(b)}${inBrackets(a)}`;
      case 'group':
        return `(${text(a)})`;
      case 'degrees':
        return ascii ? `(${text(a)} * pi/180)` : `${text(a)}°`;
      case 'percent':
        return `${text(a)}%`;
      case 'factorial':
        return `${text(a)}!`;
      case 'relation':
        return node.args.map((side, i) => (i === 0 ? text(side) : ` ${node.ops[i - 1]} ${text(side)}`)).join('');
      case 'list':
      case 'lines':
        return joined(node.args, node.separator);
      case 'tuple':
        return `(${joined(node.args, node.separator)})`;
      case 'subscript':
        return `${text(a)}_${script(b)}`;
      case 'overline':
        return `${tight(a)}\u0304`;
      case 'apply':
        return `${text(a)}(${joined(node.args.slice(1), node.separator)})`;
      case 'derivative':
        return node.order === 1
          ? `d/d${node.variable} ${text(a)}`
          : `d^${node.order}/d${node.variable}^${node.order} ${text(a)}`;
      case 'prime':
        return text(a) + "'".repeat(node.order);
      case 'differential':
        return `d${node.variable}`;
      case 'integral':
        return `∫${bounds(b, c)} ${text(a)} d${node.variable}`;
      case 'evaluated':
        return `[${text(a)}]${bounds(b, c)}`;
      case 'limit':
        return `lim(${node.variable} → ${text(b)}${SIDE_SIGNS[node.side]}) ${text(a)}`;
      case 'sum':
        return `Σ${bounds(b, c)} ${text(a)}`;
      case 'binomial':
        return `C(${text(a)}, ${text(b)})`;
      case 'matrix': {
        const row = (cells) =>
          (node.split ? [cells.slice(0, node.split), cells.slice(node.split)] : [cells])
            .map((part) => joined(part, node.separator))
            .join(' | ');
        return `${node.bars ? 'det' : ''}[${rowsOf(node)
          .map((cells) => `[${row(cells)}]`)
          .join(`${node.separator} `)}]`;
      }
      default:
        throw new TypeError(`No plain text for a ${node.type} node`);
    }
  }
  return text(root);
}

/** `format` is {locale, decimals}. */
export const toPlain = (tree, format) => print(toDisplay(tree, format), false);

/** For other programs: ASCII names, a decimal point, and sin(x)^2. */
export const toAscii = (tree) => print(toDisplay(tree), true);
