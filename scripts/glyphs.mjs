#!/usr/bin/env node
// Writes the typesetter's glyph table from STIX Two Math.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const file = readFileSync(require.resolve('@expo-google-fonts/stix-two-math/400Regular/STIXTwoMath_400Regular.ttf'));
const font = require('opentype.js').parse(file.buffer.slice(file.byteOffset, file.byteOffset + file.length));

const range = (first, last) =>
  Array.from({ length: last.codePointAt(0) - first.codePointAt(0) + 1 }, (_, i) =>
    String.fromCodePoint(first.codePointAt(0) + i),
  );
const italics = (letters, first) =>
  letters.map((letter, i) => [`italic ${letter}`, letter === 'h' ? 'ℎ' : String.fromCodePoint(first + i)]);

const CHARACTERS = [
  ...[...range('0', '9'), ...range('a', 'z'), ...range('A', 'Z'), ...'ΔΦΣ+−±×·=≈≠<>≤≥→←↔()!%°′,;.:/?∞…√∫∑'].map(
    (character) => [character, character],
  ),
  ...italics(range('a', 'z'), 0x1d44e),
  ...italics(range('A', 'Z'), 0x1d434),
  ...italics(range('α', 'ω'), 0x1d6fc),
];
const VARIANTS = [
  ...['s2', 's4', 's7', 's12'].flatMap((size) => [
    [`( ${size}`, `parenleft.${size}`],
    [`) ${size}`, `parenright.${size}`],
  ]),
  ['√ s1', 'uni221A.s1'],
  ['√ s3', 'uni221A.s3'],
  ['∫ large', 'uni222B.dsp'],
  ['∑ large', 'uni2211.s1'],
];

/** Relative commands with y pointing down, so that placing a glyph only takes a leading "M x y". */
function outline(glyph) {
  let [x, y] = [0, 0];
  let start;
  return glyph.path.commands
    .map((command) => {
      if (command.type === 'Z') {
        [x, y] = start;
        return 'z';
      }
      const points = (
        command.type === 'Q'
          ? [
              [command.x1, command.y1],
              [command.x, command.y],
            ]
          : [[command.x, command.y]]
      ).map((point) => point.map(Math.round));
      const offsets = points.flatMap(([px, py]) => [px - x, y - py]);
      [x, y] = points.at(-1);
      if (command.type === 'M') start = [x, y];
      return command.type === 'M' || offsets.some(Boolean)
        ? command.type.toLowerCase() + offsets.join(' ').replaceAll(' -', '-')
        : '';
    })
    .join('');
}

function entry(glyph) {
  const { x2, y1, y2 } = glyph.getBoundingBox();
  return [Math.max(glyph.advanceWidth, Math.round(x2)), Math.round(y2), Math.round(-y1), outline(glyph)];
}

const byName = new Map(
  Array.from({ length: font.numGlyphs }, (_, i) => font.glyphs.get(i)).map((glyph) => [glyph.name, glyph]),
);
const table = [
  ...CHARACTERS.map(([name, character]) => [name, font.charToGlyph(character)]),
  ...VARIANTS.map(([name, variant]) => [name, byName.get(variant)]),
];
const rows = table.map(([name, glyph]) => `${JSON.stringify(name)}:${JSON.stringify(entry(glyph))}`);
writeFileSync(new URL('../src/utils/notation/typeset/glyphs.json', import.meta.url), `{\n${rows.join(',\n')}\n}\n`);
