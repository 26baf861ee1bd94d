import { Platform } from 'react-native';

// A double of expo-notifications that behaves as the native module of the current Jest platform does.

const isIos = Platform.OS === 'ios';
const IOS_PENDING_LIMIT = 64;
const ANDROID_ALARM_LIMIT = 500;

export const { AndroidImportance } = jest.requireActual('expo-notifications/build/NotificationChannelManager.types');
export const { AndroidNotificationPriority, SchedulableTriggerInputTypes } = jest.requireActual(
    'expo-notifications/build/Notifications.types',
);

/** The state of the operating system, for tests to arrange and inspect. */
export const system = {};

export function resetSystem() {
    Object.assign(system, {
        permission: 'undetermined',
        promptAnswer: 'granted',
        requests: new Map(),
        /** Android lists requests from the library's own store, whether or not their alarms exist. */
        armedIds: new Set(),
        channels: new Map(),
        delivered: [],
        handler: null,
        lastResponse: null,
        responseListener: null,
    });
}
resetSystem();

export function deliverDueRequests() {
    for (const request of system.requests.values()) {
        if (request.trigger.date <= Date.now() && system.armedIds.delete(request.identifier)) {
            system.requests.delete(request.identifier);
            system.delivered.push(request);
        }
    }
}

export function tapNotification(data) {
    system.lastResponse = { notification: { request: { content: { data } } } };
    system.responseListener?.(system.lastResponse);
}

export async function getPermissionsAsync() {
    const status = !isIos && system.permission === 'undetermined' ? 'denied' : system.permission;
    return { status, canAskAgain: system.permission !== 'denied' };
}

export async function requestPermissionsAsync() {
    if (system.permission === 'undetermined' && (isIos || system.channels.size > 0)) {
        system.permission = system.promptAnswer;
    }
    return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
    const { identifier, trigger } = request;
    if (trigger.type !== SchedulableTriggerInputTypes.DATE) {
        system.delivered.push(request);
    } else if (trigger.date <= Date.now()) {
        if (isIos) {
            throw Object.assign(new Error('time interval must be greater than 0'), {
                code: 'ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE',
            });
        }
        await cancelScheduledNotificationAsync(identifier);
    } else if (
        system.requests.has(identifier) ||
        system.requests.size < (isIos ? IOS_PENDING_LIMIT : ANDROID_ALARM_LIMIT)
    ) {
        system.requests.set(identifier, request);
        system.armedIds.add(identifier);
    } else if (!isIos) {
        throw new Error(`Maximum limit of concurrent alarms ${ANDROID_ALARM_LIMIT} reached`);
    }
    return identifier;
}

export async function getAllScheduledNotificationsAsync() {
    return [...system.requests.values()].reverse().map(({ identifier, content, trigger }) => ({
        identifier,
        content: JSON.parse(JSON.stringify(content)),
        trigger: isIos ? { type: 'timeInterval', seconds: 1 } : { type: 'date', value: trigger.date },
    }));
}

export async function cancelScheduledNotificationAsync(identifier) {
    system.requests.delete(identifier);
    system.armedIds.delete(identifier);
}

export async function cancelAllScheduledNotificationsAsync() {
    system.requests.clear();
    system.armedIds.clear();
}

/** Only the name of an existing channel can change. */
export async function setNotificationChannelAsync(id, channel) {
    if (!isIos) {
        system.channels.set(id, { id, ...channel, ...system.channels.get(id), name: channel.name });
    }
}

export async function dismissNotificationAsync(identifier) {
    system.delivered = system.delivered.filter((request) => request.identifier !== identifier);
}

export const getPresentedNotificationsAsync = async () => system.delivered.map((request) => ({ request }));
export const getNotificationChannelsAsync = async () => [...system.channels.values()];
export const getLastNotificationResponse = () => system.lastResponse;

export function clearLastNotificationResponse() {
    system.lastResponse = null;
}

export function setNotificationHandler(handler) {
    system.handler = handler;
}

export function addNotificationResponseReceivedListener(listener) {
    system.responseListener = listener;
    return { remove: () => (system.responseListener = null) };
}
