import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fuzz } from './fuzzing.mjs';

test('no random input throws, or gets a step that fails its check', () => {
  const { counts, faults } = fuzz(0, 8000);
  assert.deepEqual(faults, []);
  assert.ok(counts.ok > 2000 && counts.invalid > 2000);
});
