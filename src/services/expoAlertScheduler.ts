import * as Notifications from 'expo-notifications';
import type { AlertText, PlannedAlert } from '@/core/alerts/planAlerts';
import type { AlertType } from '@/types/model';
import { createExpoPermission } from './expoPermission';
import { ALERT_CHANNELS, type AlertChannel, type AlertScheduler } from './types';

/** iOS lists a pending notification without its fire time, so `fireAt` travels in the payload. */
type AlertPayload = Pick<PlannedAlert, 'fireAt' | 'type' | 'date'>;

const CHANNEL_BY_TYPE: Record<AlertType, AlertChannel> = {
    sandhyaBefore: 'sandhya',
    sandhyaAt: 'sandhya',
    festivalEve: 'festival',
    festivalBrahma: 'festival',
};

function buildContent({ title, body }: AlertText, channel: AlertChannel): Notifications.NotificationContentInput {
    return {
        title,
        body,
        sound: true,
        priority: Notifications.AndroidNotificationPriority.HIGH,
        interruptionLevel: channel === 'sandhya' ? 'timeSensitive' : 'active',
    };
}

/** Skips notifications from `presentNow`, which have no payload. */
function convertRequests(requests: Notifications.NotificationRequest[]): PlannedAlert[] {
    return requests
        .filter(({ content }) => content.data?.fireAt)
        .map(({ identifier, content }) => {
            const { fireAt, type, date } = content.data as AlertPayload;
            return { id: identifier, fireAt, type, date, title: content.title ?? '', body: content.body ?? '' };
        });
}

export function createExpoAlertScheduler(): AlertScheduler {
    // Without a handler, a notification that fires while the app is open is not shown.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });

    return {
        permission: createExpoPermission(Notifications.getPermissionsAsync, () =>
            Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} }),
        ),

        async configureChannels(names) {
            for (const channel of ALERT_CHANNELS) {
                await Notifications.setNotificationChannelAsync(channel, {
                    name: names[channel],
                    importance: Notifications.AndroidImportance.HIGH,
                    enableVibrate: true,
                });
            }
        },

        async listMutedChannels() {
            const channels = await Notifications.getNotificationChannelsAsync();
            const mutedChannels = channels.filter(
                ({ importance }) => importance === Notifications.AndroidImportance.NONE,
            );
            return ALERT_CHANNELS.filter((channel) => mutedChannels.some(({ id }) => id === channel));
        },

        async schedule(alert) {
            const { id, fireAt, type, date } = alert;
            const channelId = CHANNEL_BY_TYPE[type];
            await Notifications.scheduleNotificationAsync({
                identifier: id,
                content: { ...buildContent(alert, channelId), data: { fireAt, type, date } satisfies AlertPayload },
                trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId },
            });
        },

        cancel: Notifications.cancelScheduledNotificationAsync,
        cancelAll: Notifications.cancelAllScheduledNotificationsAsync,

        async listPending() {
            const requests = await Notifications.getAllScheduledNotificationsAsync();
            return convertRequests(requests).sort((first, second) => first.fireAt - second.fireAt);
        },

        async dismissDelivered(shouldDismiss) {
            const notifications = await Notifications.getPresentedNotificationsAsync();
            const alerts = convertRequests(notifications.map(({ request }) => request)).filter(shouldDismiss);
            await Promise.all(alerts.map(({ id }) => Notifications.dismissNotificationAsync(id)));
        },

        async presentNow(text) {
            await Notifications.scheduleNotificationAsync({
                content: buildContent(text, 'sandhya'),
                trigger: { channelId: 'sandhya' },
            });
        },

        subscribeToTaps(listener) {
            const handleResponse = (response: Notifications.NotificationResponse | null) => {
                const date = response?.notification.request.content.data?.date;
                if (typeof date === 'string') {
                    Notifications.clearLastNotificationResponse();
                    listener(date);
                }
            };
            const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
            handleResponse(Notifications.getLastNotificationResponse());
            return () => subscription.remove();
        },
    };
}
