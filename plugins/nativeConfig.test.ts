import { execFileSync } from 'node:child_process';

test('the resolved native config keeps records in device backups and lifts Android’s database cap', () => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env, encoding: 'utf8' },
  );
  const { ios, android } = JSON.parse(output)._internal.modResults;

  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('true');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '100',
  });
});
