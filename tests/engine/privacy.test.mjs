import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';

test('the release manifest removes the INTERNET permission and cloud backup', () => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_VARIANT: '' };
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env },
  );
  const { manifest } = JSON.parse(output)._internal.modResults.android.manifest;
  const permissions = manifest['uses-permission'].map(({ $ }) => $);
  assert.ok(permissions.some((permission) => permission['android:name'] === 'android.permission.INTERNET'));
  assert.deepEqual(
    permissions.filter((permission) => permission['tools:node'] !== 'remove'),
    [],
  );
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});
