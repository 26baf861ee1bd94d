const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always adds the push entitlement. */
function removePushEntitlement(config) {
    delete config.modResults['aps-environment'];
    return config;
}

/** From API 33 USE_EXACT_ALARM takes over; unlike SCHEDULE_EXACT_ALARM, it is granted at install. */
function limitScheduleExactAlarm(config) {
    const permission = config.modResults.manifest['uses-permission'].find(
        (element) => element.$['android:name'] === 'android.permission.SCHEDULE_EXACT_ALARM',
    );
    permission.$['android:maxSdkVersion'] = '32';
    return config;
}

/** Mods run in reverse order, so list this plugin before expo-notifications. */
module.exports = function withLocalAlertsOnly(config) {
    return withAndroidManifest(withEntitlementsPlist(config, removePushEntitlement), limitScheduleExactAlarm);
};
