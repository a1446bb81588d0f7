#!/usr/bin/env node
// A long fuzzing run under caps on time and memory: node scripts/fuzz.mjs [--count N] [--first SEED] [--workers N]
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { Worker, isMainThread, parentPort } from 'node:worker_threads';

const BATCH = 1000;
const BATCH_LIMIT_MS = 120000;
const SOLVE_LIMIT_MS = 2000;
const HEAP_LIMIT_MB = 128;

async function run({ count, first, workers }) {
  const counts = { ok: 0, unsolved: 0, invalid: 0, faults: 0 };
  let slowest = { ms: 0 };
  let next = first;
  async function work() {
    const worker = new Worker(new URL(import.meta.url), { resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB } });
    while (next < first + count) {
      const start = (next += BATCH) - BATCH;
      worker.postMessage(start);
      const [batch] = await once(worker, 'message', { signal: AbortSignal.timeout(BATCH_LIMIT_MS) }).catch((cause) => {
        throw new Error(`The batch from seed ${start} passed a cap`, { cause });
      });
      for (const [status, number] of Object.entries({ ...batch.counts, faults: batch.faults.length }))
        counts[status] += number;
      for (const fault of batch.faults) console.log(JSON.stringify(fault));
      if (batch.slowest.ms > slowest.ms) slowest = batch.slowest;
    }
    await worker.terminate();
  }
  await Promise.all(Array.from({ length: workers }, work));
  console.log(JSON.stringify({ ...counts, slowest }));
  process.exitCode = counts.faults > 0 || slowest.ms > SOLVE_LIMIT_MS ? 1 : 0;
}

if (isMainThread) {
  const defaults = { count: 1000000, first: 0, workers: availableParallelism() };
  const options = Object.fromEntries(
    Object.keys(defaults).map((name) => [name, { type: 'string', default: `${defaults[name]}` }]),
  );
  await run(
    Object.fromEntries(Object.entries(parseArgs({ options }).values).map(([name, value]) => [name, Number(value)])),
  );
} else {
  const { fuzz } = await import('../tests/engine/fuzzing.mjs');
  parentPort.on('message', (start) => parentPort.postMessage(fuzz(start, BATCH)));
}
