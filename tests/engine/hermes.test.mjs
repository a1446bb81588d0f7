import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fuzzRequest } from '../../scripts/lib/fuzzInputs.mjs';
import { runOnHermes } from '../../scripts/lib/hermes.mjs';
import { outcome } from '../../scripts/lib/outcome.mjs';
import { createRandom, requests } from '../../scripts/lib/problems.mjs';
import { CALCULATORS } from '../../src/utils/calculators/registry.js';

/** The engines' sines and powers differ in the last bits. */
function assertAlike(got, wanted, request) {
  if (typeof wanted === 'number')
    assert.ok(Math.abs(got - wanted) <= 1e-9 * Math.abs(wanted), `${got} for ${wanted} in ${request}`);
  else if (wanted instanceof Object)
    for (const key of Object.keys({ ...got, ...wanted })) assertAlike(got?.[key], wanted[key], request);
  else assert.equal(got, wanted, `${got} for ${wanted} in ${request}`);
}

test('Hermes gives the same steps and answers as Node', () => {
  const random = createRandom(1);
  const all = [
    ...CALCULATORS.flatMap(({ key, examples }) => [
      ...examples.map((inputs) => ({ calculator: key, inputs })),
      ...requests(key, 'usual', 15, 1),
      ...requests(key, 'largest', 1, 1),
    ]),
    ...Array.from({ length: 600 }, () => fuzzRequest(random)),
  ];
  const onHermes = JSON.parse(runOnHermes('tests/engine/onHermes.mjs', all));
  all.forEach((request, i) =>
    assertAlike(onHermes[i], JSON.parse(JSON.stringify(outcome(request))), JSON.stringify(request).slice(0, 300)),
  );
});
