import { msg } from '../expr/message.js';
import { measureShape } from '../solvers/geometry/measureShape.js';
import { listed } from '../solvers/geometry/quantity.js';
import { legFault, legLayout } from '../solvers/geometry/trapezoidLegs.js';
import { triangleInequality } from '../solvers/geometry/triangleInequality.js';
import { lengthField } from './measureFields.js';

const radius = lengthField('r', 'geometry.field.radius');
const height = lengthField('h', 'geometry.field.height');
const lengths = (names, labelKey, options) => [...names].map((name) => lengthField(name, labelKey, options));

const shape = (name, fields, examples, overrides) => ({
  key: `geometry/${name}`,
  titleKey: `geometry.title.${name}`,
  fields,
  problem: (values) => msg('solution.labelled', { label: msg(`geometry.title.${name}`), value: listed(values) }),
  solve: (values) => measureShape(name, values),
  examples,
  ...overrides,
});

function sideFault(sides) {
  const { names, order, math } = triangleInequality(sides);
  if (order > 0) return undefined;
  const reason =
    order === undefined ? msg('geometry.tooClose') : msg('geometry.triangle.impossible', { comparison: math });
  return { field: names[0], reason };
}

function solveTrapezoid(dimensions) {
  const { shift, rounded } = legLayout(dimensions);
  return {
    ...measureShape('trapezoid', dimensions, { shift }),
    warnings: rounded ? [msg('geometry.trapezoid.rounded')] : [],
  };
}

export const geometryCalculators = [
  shape('circle', [radius], [{ r: '2' }, { r: '3.5' }, { r: '2√3' }]),
  shape(
    'triangle',
    lengths('abc', 'geometry.field.side'),
    [
      { a: '5', b: '5', c: '6' },
      { a: '7', b: '8', c: '9' },
    ],
    { validate: sideFault },
  ),
  shape(
    'rectangle',
    [lengthField('w', 'geometry.field.width'), height],
    [
      { w: '8', h: '3' },
      { w: '4.5', h: '2.4' },
    ],
  ),
  shape(
    'trapezoid',
    [
      ...lengths('ab', 'geometry.field.base'),
      height,
      ...lengths('cd', 'geometry.field.leg', { optional: true, guideKey: 'geometry.field.legGuide' }),
    ],
    [
      { a: '5', b: '9', h: '4' },
      { a: '6', b: '20', h: '12', c: '13', d: '15' },
    ],
    { validate: legFault, solve: solveTrapezoid },
  ),
  shape('sphere', [radius], [{ r: '3' }, { r: '1/2' }]),
  shape(
    'cylinder',
    [radius, height],
    [
      { r: '3', h: '7' },
      { r: '2.5', h: '4' },
    ],
  ),
  shape(
    'cone',
    [radius, height],
    [
      { r: '3', h: '4' },
      { r: '2', h: '6' },
    ],
  ),
  shape('cube', [lengthField('a', 'geometry.field.edge')], [{ a: '4' }, { a: '1.5' }]),
];
