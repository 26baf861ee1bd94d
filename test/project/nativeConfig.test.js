import { execFileSync } from 'node:child_process';

const output = execFileSync('npm', ['run', '-s', 'expo', '--', 'config', '--type', 'introspect', '--json']);
const { android, ios } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

test('Android requests exact alarms and no unused permission', () => {
    const permissions = manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => [$['android:name'].replace('android.permission.', ''), $['android:maxSdkVersion'] ?? 'any']);
    expect(Object.fromEntries(permissions)).toEqual({
        ACCESS_COARSE_LOCATION: 'any',
        ACCESS_FINE_LOCATION: 'any',
        INTERNET: 'any',
        SCHEDULE_EXACT_ALARM: '32',
        USE_EXACT_ALARM: 'any',
        VIBRATE: 'any',
    });
});

test('Android cloud backup is off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS has the time-sensitive entitlement and no push entitlement', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
});

test('iOS asks for location only while in use', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription']);
});

test('iOS has only the background modes of the background task', () => {
    expect([...ios.infoPlist.UIBackgroundModes].sort()).toEqual(['fetch', 'processing']);
});
