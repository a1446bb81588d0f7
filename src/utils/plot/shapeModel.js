// Each shape as a figure, labelled with the student's dimensions.
import { msg } from '../expr/message.js';
import * as W from '../expr/written.js';
import { beside, frameFigures, labelFor, rightAngleMark } from './figure.js';
import { arcPoints } from './paths.js';
import { clamp } from './viewport.js';

const ORIGIN = [0, 0];
// A dimension is drawn at least this share of the largest, or the shape could not be recognised.
const THINNEST = 1 / 8;
// How flat a level circle looks, and how far a cube's back face is moved.
const TILT = 0.28;
const DEPTH = [0.38, 0.3];
const MARK_SIZE = 0.06;
const LABEL_MARGIN = 68;

const closed = (points) => [...points, points[0]];
const disc = (r) => arcPoints(ORIGIN, r, 0, 2 * Math.PI);
const rim = (r, level, from, to, tilt = TILT) =>
  arcPoints(ORIGIN, r, from * Math.PI, to * Math.PI).map(([x, y]) => [x, level + tilt * y]);
const frontRim = (r, level) => rim(r, level, 1, 2);
const backRim = (r, level) => rim(r, level, 0, 1);
const polygon = (corners) => ({ faces: [corners], edges: [closed(corners)] });

// A shape's `dimensions` map each letter to its line, as `beside` takes it.
// Those in `measured` are not edges, and are drawn as well.
const FIGURES = {
  circle: ({ r }) => ({ ...polygon(disc(r)), dimensions: { r: [[r, 0], ORIGIN] }, measured: ['r'], centre: ORIGIN }),

  triangle(sides) {
    const [base, right, left] = ['a', 'b', 'c'].sort((p, q) => sides[q] - sides[p]);
    const across = (sides[base] ** 2 + sides[left] ** 2 - sides[right] ** 2) / (2 * sides[base]);
    const corners = [ORIGIN, [sides[base], 0], [across, Math.sqrt(Math.max(0, sides[left] ** 2 - across ** 2))]];
    const lines = [base, right, left].map((name, i) => [name, [corners[i], corners[(i + 1) % 3]]]);
    return { ...polygon(corners), dimensions: Object.fromEntries(lines) };
  },

  rectangle: ({ w, h }) => ({
    ...polygon([ORIGIN, [w, 0], [w, h], [0, h]]),
    marks: [rightAngleMark(ORIGIN, 0, MARK_SIZE)],
    dimensions: {
      w: [ORIGIN, [w, 0]],
      h: [
        [w, 0],
        [w, h],
      ],
    },
  }),

  trapezoid({ a, b, h, c }, shift) {
    const corners = [ORIGIN, [b, 0], [shift + a, h], [shift, h]];
    const [lowLeft, lowRight, topRight, topLeft] = corners;
    // The height stands between the bases where they overlap, and on base b produced where they do not.
    const [from, to] = [Math.max(0, shift), Math.min(b, shift + a)];
    const foot = [from < to ? from + 0.2 * (to - from) : shift, 0];
    const top = [foot[0], h];
    return {
      ...polygon(corners),
      hidden: from < to ? [] : [[foot, [clamp(foot[0], 0, b), 0]]],
      marks: [rightAngleMark(foot, foot[0] >= b ? Math.PI / 2 : 0, MARK_SIZE * 0.7)],
      dimensions: {
        a: [topRight, topLeft],
        b: [lowLeft, lowRight],
        h: foot[0] < 0 ? [top, foot] : [foot, top],
        ...(c && { c: [topLeft, lowLeft], d: [lowRight, topRight] }),
      },
      measured: ['h'],
    };
  },

  sphere: ({ r }) => ({
    ...FIGURES.circle({ r }),
    edges: [disc(r), frontRim(r, 0)],
    hidden: [backRim(r, 0)],
    dimensions: { r: [[r * Math.SQRT1_2, r * Math.SQRT1_2], ORIGIN, [0.4 * r, 0.4 * r]] },
  }),

  cylinder({ r, h }) {
    const outline = [...frontRim(r, 0), ...backRim(r, h)];
    return {
      faces: [outline],
      edges: [closed(outline), frontRim(r, h)],
      hidden: [backRim(r, 0)],
      dimensions: {
        r: [
          [r, h],
          [0, h],
          [r / 2, h + 0.8 * TILT * r],
        ],
        h: [
          [r, 0],
          [r, h],
        ],
      },
      measured: ['r'],
      centre: [0, h],
    };
  },

  cone({ r, h }) {
    // A flat cone is seen more from the side, or its tip would be inside its rim. Its outline touches the rim just behind.
    const tilt = Math.min(TILT, (0.35 * h) / r);
    const behind = Math.asin((tilt * r) / h) / Math.PI;
    return {
      ...polygon([...rim(r, 0, 1 - behind, 2 + behind, tilt), [0, h]]),
      hidden: [rim(r, 0, behind, 1 - behind, tilt)],
      marks: [rightAngleMark(ORIGIN, 0, MARK_SIZE * 0.8)],
      dimensions: {
        r: [ORIGIN, [r, 0], [r / 2, -0.8 * tilt * r]],
        h: [[0, h], ORIGIN, [0, 0.25 * h]],
        l: [
          [r, 0],
          [0, h],
        ],
      },
      measured: ['r', 'h'],
    };
  },

  cube({ a }) {
    const front = [ORIGIN, [a, 0], [a, a], [0, a]];
    const back = front.map(([x, y]) => [x + DEPTH[0] * a, y + DEPTH[1] * a]);
    const outline = [front[0], front[1], back[1], back[2], back[3], front[3]];
    return {
      faces: [outline],
      edges: [closed(outline), front.slice(1), [front[2], back[2]]],
      hidden: [
        [front[0], back[0]],
        [back[1], back[0], back[3]],
      ],
      dimensions: { a: [front[0], front[1]] },
    };
  },
};

/** Returns {figures, frame, summary}. A length that the solution finds, such as a slant height, waits for the answer. */
export function shapeModel({ shape, given, lengths, shift = 0 }, answerShown) {
  const unit = Math.max(...given.map((name) => lengths[name].approx));
  const least = shape === 'triangle' ? 0 : THINNEST;
  const shares = given.map((name) => lengths[name].approx / unit);
  const sizes = Object.fromEntries(given.map((name, i) => [name, Math.max(least, shares[i])]));
  const { dimensions, measured = [], ...figure } = FIGURES[shape](sizes, shift / unit);
  const labels = Object.entries(dimensions).map(([name, line]) => ({
    ...beside(...line),
    content: labelFor(name, (answerShown || given.includes(name)) && lengths[name]),
    isFound: !given.includes(name),
  }));
  return {
    figures: [{ ...figure, measures: measured.map((name) => dimensions[name].slice(0, 2)), labels }],
    frame: frameFigures([figure], LABEL_MARGIN),
    summary: msg(shares.every((share) => share >= least) ? 'geometry.picture.toScale' : 'geometry.picture.notToScale', {
      shape: msg(`geometry.title.${shape}`),
      parts: W.list(...given.map((name) => W.eq(W.sym(name), lengths[name].tree))),
    }),
  };
}
