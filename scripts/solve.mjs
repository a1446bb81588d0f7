#!/usr/bin/env node
// The engine without the app: one JSON request on each line of standard input, one JSON reply on each line of output.
import { createInterface } from 'node:readline';
import { reply } from './lib/reply.mjs';

// JSON would write these as null, which means "undefined" here.
const keepNonFinite = (_, value) => (typeof value === 'number' && !Number.isFinite(value) ? String(value) : value);

for await (const line of createInterface({ input: process.stdin })) {
  if (line.trim()) console.log(JSON.stringify(await reply(JSON.parse(line)), keepNonFinite));
}
