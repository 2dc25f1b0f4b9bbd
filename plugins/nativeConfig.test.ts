import { execFileSync } from 'node:child_process';

function resolvedConfig() {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env, encoding: 'utf8' },
  );
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = resolvedConfig();

test('Android asks only for the network and the motor', () => {
  const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('records are kept in device backups, and Android’s database cap is lifted', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('true');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '100',
  });
});
