// Each shape as the formulas to work through, in order. A later formula may use the letter of an earlier one.
// `value` names a result in `values`; a formula without one is a stepping stone.
import { PI, add, div, mul, num, pow, sqrt, sub, sym } from '../../expr/written.js';

const [a, b, c, d, h, l, r, s, w, P] = [...'abcdhlrswP'].map(sym);
const two = num(2);
const squared = (base) => pow(base, two);
const cubed = (base) => pow(base, num(3));
const disc = [PI, squared(r)];

const measure = (letter, value, labelKey, doneKey) => (rule, formula) => ({
  letter,
  value,
  labelKey,
  doneKey,
  rule,
  formula,
});
const area = measure('A', 'area', 'geometry.result.area', 'geometry.done.area');
const perimeter = measure('P', 'perimeter', 'geometry.result.perimeter', 'geometry.done.length');
const circumference = measure('C', 'perimeter', 'geometry.result.circumference', 'geometry.done.length');
const volume = measure('V', 'volume', 'geometry.result.volume', 'geometry.done.volume');
const surfaceArea = measure('S', 'surfaceArea', 'geometry.result.surfaceArea', 'geometry.done.area');
const slantHeight = measure('l', 'slantHeight', 'geometry.result.slantHeight', 'geometry.done.length');
const semiperimeter = measure('s', undefined, undefined, 'geometry.done.length');

export const SHAPES = {
  circle: [area('geometry.circle.area', mul(...disc)), circumference('geometry.circle.perimeter', mul(two, PI, r))],
  triangle: [
    perimeter('geometry.addSides', add(a, b, c)),
    semiperimeter('geometry.triangle.half', div(P, two)),
    area('geometry.triangle.area', sqrt(mul(s, sub(s, a), sub(s, b), sub(s, c)))),
  ],
  rectangle: [
    area('geometry.rectangle.area', mul(w, h)),
    perimeter('geometry.rectangle.perimeter', mul(two, add(w, h))),
  ],
  trapezoid: [
    area('geometry.trapezoid.area', mul(div(add(a, b), two), h)),
    { ...perimeter('geometry.addSides', add(a, b, c, d)), needs: 'c', otherwiseKey: 'geometry.trapezoid.noLegs' },
  ],
  sphere: [
    volume('geometry.sphere.volume', mul(div(num(4), num(3)), PI, cubed(r))),
    surfaceArea('geometry.sphere.surface', mul(num(4), ...disc)),
  ],
  cylinder: [
    volume('geometry.cylinder.volume', mul(...disc, h)),
    surfaceArea('geometry.cylinder.surface', add(mul(two, ...disc), mul(two, PI, r, h))),
  ],
  cone: [
    volume('geometry.cone.volume', mul(div(num(1), num(3)), ...disc, h)),
    slantHeight('geometry.cone.slant', sqrt(add(squared(r), squared(h)))),
    surfaceArea('geometry.cone.surface', add(mul(...disc), mul(PI, r, l))),
  ],
  cube: [volume('geometry.cube.volume', cubed(a)), surfaceArea('geometry.cube.surface', mul(num(6), squared(a)))],
};
