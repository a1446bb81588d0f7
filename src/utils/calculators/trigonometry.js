import { msg } from '../expr/message.js';
import * as W from '../expr/written.js';
import { listed } from '../solvers/geometry/quantity.js';
import { solveFunctions } from '../solvers/trigonometry/functions.js';
import { THETA } from '../solvers/trigonometry/point.js';
import { solveTriangle } from '../solvers/trigonometry/triangle.js';
import { ANGLES, PARTS, SIDES, isSide } from '../solvers/trigonometry/triangleLaws.js';
import { choiceField } from './fields.js';
import { angleField, lengthField } from './measureFields.js';

const unit = choiceField('unit', {
  labelKey: 'trigonometry.field.unit',
  setting: 'angleUnit',
  options: [
    { value: 'deg', labelKey: 'trigonometry.field.degrees' },
    { value: 'rad', labelKey: 'trigonometry.field.radians' },
  ],
});

const ANY_THREE = { optional: true, hideOptional: true };

const filledIn = (values) => PARTS.filter((name) => values[name]);

function partsFault(values) {
  const names = filledIn(values);
  if (names.length < 3)
    return { field: PARTS.find((name) => !values[name]), reason: msg('trigonometry.input.threeParts'), blank: true };
  if (names.length > 3) return { field: names[3], reason: msg('trigonometry.input.tooManyParts', { n: names.length }) };
  return names.some(isSide) ? undefined : { field: 'C', reason: msg('trigonometry.input.needsSide') };
}

export const trigonometryCalculators = [
  {
    key: 'trigonometry/functions',
    titleKey: 'trigonometry.title.functions',
    fields: [
      unit,
      angleField('angle', {
        labelKey: 'trigonometry.field.angle',
        guideKey: 'trigonometry.field.angleGuide',
        symbol: THETA,
      }),
    ],
    problem: ({ angle }) => W.eq(THETA, angle.tree),
    solve: solveFunctions,
    examples: [
      { angle: '150', unit: 'deg' },
      { angle: '5π/3', unit: 'rad' },
      { angle: '-495', unit: 'deg' },
    ],
  },
  {
    key: 'trigonometry/triangle',
    titleKey: 'trigonometry.title.triangle',
    fields: [
      { ...unit, guideKey: 'trigonometry.input.threeParts' },
      ...SIDES.map((name) => lengthField(name, 'geometry.field.side', ANY_THREE)),
      ...ANGLES.map((name) =>
        angleField(name, {
          labelKey: 'trigonometry.field.namedAngle',
          labelParams: { name },
          guideKey: 'trigonometry.field.interiorGuide',
          symbol: W.sym(name),
          interior: true,
          ...ANY_THREE,
        }),
      ),
    ],
    validate: partsFault,
    problem: (values) => listed(values, filledIn(values)),
    solve: solveTriangle,
    examples: [
      { a: '5', b: '7', c: '8', unit: 'deg' },
      { b: '4', c: '6', A: '60', unit: 'deg' },
      { a: '8', b: '11', A: '40', unit: 'deg' },
      { c: '6', A: 'π/4', B: 'π/3', unit: 'rad' },
    ],
  },
];
