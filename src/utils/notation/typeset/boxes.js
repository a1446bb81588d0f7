// TeX-style boxes, in thousandths of an em with y pointing up from the baseline.
// A box is {width, height, depth} with either `ink`, a relative SVG path, or `children`, each {box, x, y}.
import GLYPHS from './glyphs.json' with { type: 'json' };

/** The height of fraction bars and minus signs, about which tall things are centred. */
export const AXIS = 258;
export const RULE = 56;

const MAX_CACHED_GLYPHS = 2000;
const cache = new Map();

function scaledOutline(outline, scaleX, scaleY) {
  let isY = true;
  return outline.replace(
    / ?(-?\d+)/g,
    (_, digits) => ` ${Math.round(digits * ((isY = !isY) ? scaleY : scaleX) * 10) / 10}`,
  );
}

export const hasGlyph = (name) => name in GLYPHS;

/** A glyph that is stretched only upwards keeps its stroke weight. */
export function glyph(name, scaleX, scaleY = scaleX) {
  const key = `${name}|${scaleX}|${scaleY}`;
  if (!cache.has(key)) {
    if (cache.size > MAX_CACHED_GLYPHS) cache.clear();
    const [width, height, depth, outline] = GLYPHS[name] ?? GLYPHS['?'];
    const ink = scaleX === 1 && scaleY === 1 ? outline : scaledOutline(outline, scaleX, scaleY);
    cache.set(key, { width: width * scaleX, height: height * scaleY, depth: depth * scaleY, ink });
  }
  return cache.get(key);
}

export const space = (width) => ({ width, height: 0, depth: 0, children: [] });

/** A filled rectangle on the baseline, wound as the font's outlines are so that overlaps stay filled. */
export function rule(width, height) {
  const [w, h] = [Math.round(width), Math.round(height)];
  return { width, height, depth: 0, ink: `v${-h}h${w}v${h}z` };
}

export const at = (box, x, y = 0) => ({ box, x, y });

export function stack(children, width) {
  const box = { width: 0, height: -Infinity, depth: -Infinity, children };
  for (const child of children) {
    box.width = Math.max(box.width, child.x + child.box.width);
    box.height = Math.max(box.height, child.y + child.box.height);
    box.depth = Math.max(box.depth, child.box.depth - child.y);
  }
  box.width = width ?? box.width;
  return box;
}

export function row(boxes) {
  if (boxes.length === 1) return boxes[0];
  let x = 0;
  const children = boxes.map((box) => at(box, (x += box.width) - box.width));
  return stack(children, x);
}

export const centred = (box, width, y) => at(box, (width - box.width) / 2, y);

export const onAxis = (box, scale) => stack([at(box, 0, AXIS * scale - (box.height - box.depth) / 2)]);

export const word = (text, scale) => row([...text].map((character) => glyph(character, scale)));

/** The outlines of a box as two absolute SVG paths with y pointing down: [plain, marked]. */
export function paths(root) {
  const drawn = ['', ''];
  function draw(box, x, y, marked) {
    const isMarked = marked || box.marked;
    if (box.ink) drawn[isMarked ? 1 : 0] += `M${Math.round(x)} ${Math.round(-y)}${box.ink}`;
    else for (const child of box.children) draw(child.box, x + child.x, y + child.y, isMarked);
  }
  draw(root, 0, 0, false);
  return drawn;
}
