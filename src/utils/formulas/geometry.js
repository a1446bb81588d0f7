import * as W from '../expr/written.js';
import { A, C, P, S, V, category, indexed, m, opens } from './notation.js';

const [x1, x2, y1, y2] = [indexed('x', 1), indexed('x', 2), indexed('y', 1), indexed('y', 2)];
const shape = (name) => opens(`geometry/${name}`);
const ROUND = 'r:radius h:height';

export const GEOMETRY = category('geometry', {}, [
  ['pythagoras', () => m`a^2 + b^2 = c^2`, 'a,b:legs c:hypotenuse', opens('trigonometry/triangle')],
  ['circleArea', () => m`${A} = pi r^2`, 'r:radius', shape('circle')],
  ['circumference', () => m`${C} = 2 pi r`, 'r:radius', shape('circle')],
  ['arcLength', () => m`s = r θ`, 'r:radius θ:radians'],
  ['sectorArea', () => m`${A} = 1/2 r^2 θ`, 'r:radius θ:radians'],
  ['circleEquation', () => m`(x - h)^2 + (y - k)^2 = r^2`, 'h,k:centre r:radius'],
  ['triangleArea', () => m`${A} = 1/2 b h`, 'b:base h:height', shape('triangle')],
  [
    'heron',
    () => W.lines(m`${A} = sqrt(s(s - a)(s - b)(s - c))`, m`s = (a + b + c)/2`),
    'a,b,c:sides',
    shape('triangle'),
  ],
  ['rectangleArea', () => m`${A} = w h`, 'w:width h:height', shape('rectangle')],
  ['rectanglePerimeter', () => m`${P} = 2(w + h)`, 'w:width h:height', shape('rectangle')],
  ['parallelogramArea', () => m`${A} = b h`, 'b:base h:height'],
  ['trapezoidArea', () => m`${A} = (a + b)/2 h`, 'a,b:parallelSides h:height', shape('trapezoid')],
  ['polygonAngles', () => m`${S} = ${W.times(m`(n - 2)`, m`180°`)}`, 'n:sideCount'],
  ['distance', () => m`d = sqrt((${x2} - ${x1})^2 + (${y2} - ${y1})^2)`, 'x,y:coordinates'],
  ['midpoint', () => W.eq(W.sym('M'), W.tuple(m`(${x1} + ${x2})/2`, m`(${y1} + ${y2})/2`)), 'x,y:coordinates'],
  ['sphereVolume', () => m`${V} = 4/3 pi r^3`, 'r:radius', shape('sphere')],
  ['sphereSurface', () => m`${S} = 4 pi r^2`, 'r:radius', shape('sphere')],
  ['cylinderVolume', () => m`${V} = pi r^2 h`, ROUND, shape('cylinder')],
  ['cylinderSurface', () => m`${S} = 2 pi r^2 + 2 pi r h`, ROUND, shape('cylinder')],
  ['coneVolume', () => m`${V} = 1/3 pi r^2 h`, ROUND, shape('cone')],
  ['coneSurface', () => m`${S} = pi r^2 + pi r sqrt(r^2 + h^2)`, ROUND, shape('cone')],
  ['cube', () => W.list(m`${V} = a^3`, m`${S} = 6a^2`), 'a:edge', shape('cube')],
  ['pyramidVolume', () => m`${V} = 1/3 ${A} h`, 'A:baseArea h:height'],
]);
