#!/usr/bin/env node
// Prints one solution to read: node scripts/explain.mjs equations/typed "equation=2x+3=9" [--locale de]
import { parseArgs } from 'node:util';
import { reply } from './lib/reply.mjs';

const { values, positionals } = parseArgs({ allowPositionals: true, options: { locale: { type: 'string' } } });
const [calculator, ...fields] = positionals;
const inputs = Object.fromEntries(fields.map((field) => /^([^=]*)=?(.*)$/s.exec(field).slice(1)));
const { status, error, method, text } = await reply({ calculator, inputs, locale: values.locale });

console.log([`[${status}]`, error && `${error.field}: ${error.message}`, method, text].filter(Boolean).join('\n\n'));
