// Lays a display tree out as a run of boxes, with gaps where the line may break.
import { FUNCTIONS } from '../../expr/functions.js';
import { rowsOf } from '../../expr/traverse.js';
import * as W from '../../expr/written.js';
import { isFunctionPower, isNamedFunction } from '../display.js';
import { CONSTANT_SIGNS, SIDE_SIGNS } from '../plain.js';
import { at, glyph, hasGlyph, onAxis, row, space, stack, word } from './boxes.js';
import { delimiter, fraction, grid, overlined, radical, reach, scripts, withLimits } from './constructs.js';
import { PENALTY, paragraph } from './lines.js';

const SCALES = [1, 0.72, 0.58];
const [THIN, MEDIUM, THICK, WIDE] = [167, 222, 278, 700];
const FRACTION_SHARE = 1.1;
const POSTFIXES = { degrees: '°', percent: '%', factorial: '!' };

/** `level` counts how deep in scripts a style is, and `roomy` is TeX's display style. */
export const styleOf = (level, roomy) => ({ level, roomy, scale: SCALES[Math.min(level, 2)] });
const scriptStyle = ({ level }) => styleOf(level + 1, false);

const box = (node, style) => row(layout(node, style));
const gap = (width, { scale, level }, penalty) => ({ ...space(width * scale * (level > 0 ? 0.3 : 1)), penalty });
const letter = (name, scale) => (hasGlyph(`italic ${name}`) ? glyph(`italic ${name}`, scale) : word(name, scale));
const infix = (sign, width, style, penalty) => [
  gap(width, style, penalty),
  glyph(sign, style.scale),
  gap(width, style),
];
const mark = (boxes) => boxes.map((part) => ({ ...part, marked: true }));

function fenced(open, inner, close, { scale }) {
  const height = reach(inner, scale);
  const nested = inner.map((part) => (part.penalty >= 0 ? { ...part, penalty: part.penalty + PENALTY.bracket } : part));
  return [delimiter(open, height, scale), ...nested, delimiter(close, height, scale)];
}

function separated({ separator }, items, width, style, penalty) {
  return items.flatMap((item, i) => [
    ...(i > 0 ? [glyph(separator, style.scale), gap(width, style, penalty)] : []),
    ...layout(item, style),
  ]);
}

function scripted(base, { above, below, tuck }, style) {
  const small = (node) => node && box(node, scriptStyle(style));
  return [...base, scripts(base[base.length - 1], { above: small(above), below: small(below), tuck }, style.scale)];
}

function sum({ args }, style) {
  return args.flatMap((term, i) => {
    if (i === 0) return layout(term, style);
    const sign = { neg: '−', pm: '±' }[term.type];
    if (!sign) return [...infix('+', MEDIUM, style, PENALTY.sum), ...layout(term, style)];
    const boxes = [...infix(sign, MEDIUM, style, PENALTY.sum), ...layout(term.args[0], style)];
    return term.marked ? mark(boxes) : boxes;
  });
}

const isWordLike = (node) =>
  isNamedFunction(node) ||
  (node.type === 'sym' && node.name.length > 1) ||
  ['differential', 'integral', 'limit', 'sum', 'derivative'].includes(node.type) ||
  (node.type === 'pow' && isFunctionPower(node));

function product({ args, signs }, style) {
  return args.flatMap((factor, i) => {
    if (i === 0) return layout(factor, style);
    const apart = isWordLike(factor) || isWordLike(args[i - 1]);
    const between = signs[i]
      ? infix(signs[i], THIN, style, PENALTY.product)
      : [
          {
            ...gap(apart ? THIN : 15, style, factor.args.length ? PENALTY.product : undefined),
            lead: () => infix('·', THIN, style).slice(1),
          },
        ];
    return [...between, ...layout(factor, style)];
  });
}

/** sin x and ln|x| need no brackets; anything longer gets them. */
function call(node, exponent, style) {
  const [input, base] = node.args;
  const name = [word(base ? 'log' : (FUNCTIONS[node.name].shown ?? node.name), style.scale)];
  const head = exponent || base ? scripted(name, { above: exponent, below: base }, style) : name;
  const inner = layout(input, style);
  if (input.name === 'abs' || input.type === 'group') return [...head, ...inner];
  const isBare = input.args.length === 0 || (input.type === 'degrees' && input.args[0].args.length === 0);
  return [
    ...head,
    ...(isBare ? [space(THIN * style.scale), ...inner] : [space(30 * style.scale), ...fenced('(', inner, ')', style)]),
  ];
}

function stacked(top, bottom, style, bar) {
  const inner = style.roomy ? styleOf(style.level, false) : scriptStyle(style);
  return fraction(top(inner), bottom(inner), style.scale, { roomy: style.roomy, bar });
}

function quotient([top, bottom], style) {
  // A stacked fraction in an exponent is too small to read on a phone.
  if (style.level > 0 && top.args.length === 0 && bottom.args.length === 0)
    return [box(top, style), glyph('/', style.scale), box(bottom, style)];
  // The parts of a displayed fraction break too, since a long numerator would otherwise have to scroll.
  const part = (node) => (inner) =>
    style.maxWidth ? paragraph(layout(node, inner), style.maxWidth * FRACTION_SHARE) : box(node, inner);
  return [stacked(part(top), part(bottom), style)];
}

function derivative({ args, variable, order }, style) {
  const raised = (boxes, inner) =>
    row(order > 1 ? scripted(boxes, { above: { type: 'digits', args: [], text: `${order}` } }, inner) : boxes);
  const operator = stacked(
    (inner) => raised([letter('d', inner.scale)], inner),
    (inner) => raised(layout(W.differential(variable), inner), inner),
    style,
  );
  return [operator, ...layout(args[0], style)];
}

function integral({ args: [body, below, above], variable }, style) {
  const { scale, roomy } = style;
  const sign = [onAxis(roomy ? glyph('∫ large', scale * 0.85) : glyph('∫', scale * 1.15), scale)];
  const head = below ? scripted(sign, { above, below, tuck: (roomy ? 380 : 220) * scale }, style) : sign;
  return [
    ...head,
    space(60 * scale),
    ...layout(body, style),
    space(THIN * scale),
    ...layout(W.differential(variable), style),
  ];
}

function limit({ args: [body, point], variable, side }, style) {
  const small = scriptStyle(style);
  const approach = layout(W.relation(W.sym(variable), '→', point), small);
  const below = row(SIDE_SIGNS[side] ? scripted(approach, { above: W.sym(SIDE_SIGNS[side]) }, small) : approach);
  return [
    withLimits(word('lim', style.scale), { below }, style.scale),
    space(THIN * style.scale),
    ...layout(body, style),
  ];
}

function series({ args: [body, from, to] }, style) {
  const sign = onAxis(glyph(from && style.roomy ? '∑ large' : '∑', style.scale), style.scale);
  const small = (node) => box(node, scriptStyle(style));
  return [
    from ? withLimits(sign, { below: small(from), above: small(to) }, style.scale) : sign,
    space(THIN * style.scale),
    ...layout(body, style),
  ];
}

function unmarked(node, style) {
  const { scale } = style;
  const [a, b, c] = node.args;
  switch (node.type) {
    case 'digits':
      return [word(node.text, scale)];
    case 'sym':
      return [letter(node.name, scale)];
    case 'const':
      return [letter(CONSTANT_SIGNS[node.name], scale)];
    case 'neg':
    case 'pm':
      return [glyph(node.type === 'neg' ? '−' : '±', scale), ...layout(a, style)];
    case 'add':
      return sum(node, style);
    case 'mul':
      return product(node, style);
    case 'div':
      return quotient(node.args, style);
    case 'pow':
      return isFunctionPower(node) ? call(a, b, style) : scripted(layout(a, style), { above: b }, style);
    case 'subscript':
      return scripted(layout(a, style), { below: b }, style);
    case 'fn':
    case 'logBase':
      if (isNamedFunction(node)) return call(node, undefined, style);
      if (node.name === 'abs') return fenced('|', layout(a, style), '|', style);
      return [radical(box(a, style), node.name === 'cbrt' && glyph('3', scale * 0.55), scale)];
    case 'group':
      return fenced('(', layout(a, style), ')', style);
    case 'tuple':
      return fenced('(', separated(node, node.args, THIN, style, PENALTY.list), ')', style);
    case 'apply':
      return [box(a, style), ...fenced('(', separated(node, node.args.slice(1), THIN, style), ')', style)];
    case 'list':
      return separated(
        node,
        node.args,
        node.args.some((item) => item.type === 'relation') ? WIDE : THICK,
        style,
        PENALTY.list,
      );
    case 'lines':
      return node.args.flatMap((line, i) => [
        ...(i > 0 ? [gap(WIDE, style, PENALTY.forced)] : []),
        ...layout(line, style),
      ]);
    case 'relation':
      return node.args.flatMap((side, i) => [
        ...(i > 0 ? infix(node.ops[i - 1], THICK, style, PENALTY.relation) : []),
        ...layout(side, style),
      ]);
    case 'overline':
      return [overlined(box(a, style), scale)];
    case 'prime': {
      const base = layout(a, style);
      const lift = Math.max(0, base[base.length - 1].height - 720 * scale);
      return [...base, stack([at(word('′'.repeat(node.order), scale), 0, lift)])];
    }
    case 'differential':
      return [letter('d', scale), letter(node.variable, scale)];
    case 'derivative':
      return derivative(node, style);
    case 'integral':
      return integral(node, style);
    case 'evaluated': {
      const inner = layout(a, style);
      return scripted(
        fenced('[', [{ ...space(0), height: 950 * scale }, ...inner], ']', style),
        { below: b, above: c },
        style,
      );
    }
    case 'limit':
      return limit(node, style);
    case 'sum':
      return series(node, style);
    case 'binomial':
      return fenced(
        '(',
        [
          stacked(
            (inner) => box(a, inner),
            (inner) => box(b, inner),
            style,
            false,
          ),
        ],
        ')',
        style,
      );
    case 'matrix': {
      const cells = rowsOf(node).map((items) => items.map((cell) => box(cell, styleOf(style.level, false))));
      return fenced(node.bars ? '|' : '[', [grid(cells, node.split, scale)], node.bars ? '|' : ']', style);
    }
    default:
      return [...layout(a, style), glyph(POSTFIXES[node.type], scale)];
  }
}

export const layout = (node, style) => (node.marked ? mark(unmarked(node, style)) : unmarked(node, style));
