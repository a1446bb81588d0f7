// Solved triangles as figures, to scale.
import { msg } from '../expr/message.js';
import * as W from '../expr/written.js';
import { beside, frameFigures, labelFor, rightAngleMark } from './figure.js';
import { arcPoints } from './paths.js';

const SIDES = ['a', 'b', 'c'];
const MARK_SIZE = 0.085;
const LABEL_MARGIN = 44;
const isRight = ({ approx }) => Math.abs(approx - Math.PI / 2) < 1e-12;

/** The first of two solutions stands on its unknown side with the known angle at the left, and so does the second. */
function sideOrder(triangles, given) {
  const [parts] = triangles;
  if (triangles.length === 1) {
    const longest = SIDES.reduce((best, name) => (parts[name].approx >= parts[best].approx ? name : best));
    return [...SIDES.filter((name) => name !== longest), longest];
  }
  const facing = given.find((name) => !SIDES.includes(name)).toLowerCase();
  const base = SIDES.find((name) => !given.includes(name));
  return [facing, SIDES.find((name) => name !== facing && name !== base), base];
}

/** `names` are the sides that face the left corner, the right corner and the apex. */
function triangleFigure(parts, names, unit, labelOf) {
  const angles = names.map((name) => name.toUpperCase());
  const [, leftSide, base] = names.map((name) => parts[name].approx / unit);
  const [left, right] = angles.map((name) => parts[name].approx);
  const corners = [
    [0, 0],
    [base, 0],
    [leftSide * Math.cos(left), leftSide * Math.sin(left)],
  ];
  const firstArms = [0, Math.PI - right, Math.PI + left];
  const size = Math.min(MARK_SIZE, 0.6 * corners[2][1], ...names.map((name) => (0.3 * parts[name].approx) / unit));
  const marks = angles.map((name, i) =>
    isRight(parts[name]) && labelOf(name).isKnown
      ? rightAngleMark(corners[i], firstArms[i], 0.7 * size)
      : arcPoints(corners[i], size, firstArms[i], firstArms[i] + parts[name].approx),
  );
  const cornerSides = ['belowLeft', 'belowRight', 'above'];
  return {
    faces: [corners],
    edges: [[...corners, corners[0]]],
    marks,
    labels: [
      ...names.map((name, i) => ({ ...beside(corners[(i + 1) % 3], corners[(i + 2) % 3]), ...labelOf(name) })),
      ...angles.map((name, i) => ({ x: corners[i][0], y: corners[i][1], side: cornerSides[i], ...labelOf(name) })),
    ],
  };
}

/** Returns {figures, frame, summary}. Until the answer is shown there is one figure, with only the given parts. */
export function triangleModel({ triangles, given }, answerShown) {
  const names = sideOrder(triangles, given);
  const unit = Math.max(...triangles.flatMap((parts) => SIDES.map((name) => parts[name].approx)));
  const shown = answerShown ? triangles : triangles.slice(0, 1);
  const known = answerShown ? [...SIDES, 'A', 'B', 'C'] : given;
  const titles = shown.map((_, i) =>
    shown.length > 1 ? msg('trigonometry.triangleNumber', { number: i + 1 }) : undefined,
  );
  const figures = shown.map((parts, i) => ({
    title: titles[i],
    ...triangleFigure(parts, names, unit, (name) => ({
      content: labelFor(name, known.includes(name) && parts[name]),
      isKnown: known.includes(name),
      isFound: !given.includes(name),
    })),
  }));
  return {
    figures,
    frame: frameFigures(figures, LABEL_MARGIN),
    summary: shown.map((parts, i) =>
      msg('geometry.picture.toScale', {
        shape: titles[i] ?? msg('geometry.title.triangle'),
        parts: W.list(...known.map((name) => W.eq(W.sym(name), parts[name].tree))),
      }),
    ),
  };
}
