import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const require = createRequire(import.meta.url);
const BINARIES = { linux: 'linux64-bin/hermes', darwin: 'osx-bin/hermes', win32: 'win64-bin/hermes.exe' };
// What Metro's preset also rewrites for Hermes.
const PLUGINS = ['block-scoping', 'classes', 'unicode-regex'].map((name) =>
  require.resolve(`@babel/plugin-transform-${name}`),
);

/** Bundles a module, runs it on Hermes with the global `INPUT` set, and returns what it passed to `print`. */
export function runOnHermes(entry, input = null) {
  const [bundle] = buildSync({
    entryPoints: [entry],
    bundle: true,
    write: false,
    format: 'iife',
    target: 'es2020',
  }).outputFiles;
  const { code } = transformSync(bundle.text, { configFile: false, babelrc: false, compact: false, plugins: PLUGINS });
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  try {
    const file = join(folder, 'bundle.js');
    writeFileSync(file, `var INPUT = JSON.parse(${JSON.stringify(JSON.stringify(input))});\n${code}`);
    return execFileSync(require.resolve(`hermes-engine-cli/${BINARIES[process.platform]}`), ['-O', '-w', file], {
      encoding: 'utf8',
      maxBuffer: 2 ** 28,
    });
  } finally {
    rmSync(folder, { recursive: true });
  }
}
