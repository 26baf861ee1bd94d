import { MAX_QUEUED_ALERTS } from '@/core/alerts/planAlerts';
import type { AlertScheduler, Clock } from '@/services/types';
import type { LocalDate } from '@/types/model';
import { createPermission } from './permission';
import { subscribeToField, type PhoneStore } from './phoneState';

/** Moves the alerts that have come due from the queue to `deliveredAlerts`. */
export function deliverDueAlerts(phone: PhoneStore, clock: Clock): void {
    const { pendingAlerts, deliveredAlerts, notificationPermission } = phone.getState();
    const dueAlerts = pendingAlerts.filter((alert) => alert.fireAt <= clock.getNow());
    if (dueAlerts.length > 0) {
        phone.setState({
            pendingAlerts: pendingAlerts.slice(dueAlerts.length),
            deliveredAlerts:
                notificationPermission === 'granted' ? [...deliveredAlerts, ...dueAlerts] : deliveredAlerts,
        });
    }
}

export function createAlertScheduler(phone: PhoneStore, clock: Clock): AlertScheduler {
    const readQueue = () => {
        deliverDueAlerts(phone, clock);
        return phone.getState().pendingAlerts;
    };

    return {
        permission: createPermission(phone, 'notificationPermission'),
        configureChannels: async () => undefined,
        listMutedChannels: async () => phone.getState().mutedChannels,

        async schedule(alert) {
            const otherAlerts = readQueue().filter(({ id }) => id !== alert.id);
            if (
                phone.getState().schedulerMode === 'failing' ||
                otherAlerts.length >= MAX_QUEUED_ALERTS ||
                alert.fireAt <= clock.getNow()
            ) {
                throw new Error(
                    `Cannot schedule id=${alert.id}, fireAt=${alert.fireAt}, queue length=${otherAlerts.length}`,
                );
            }
            phone.setState({
                pendingAlerts: [...otherAlerts, alert].sort((first, second) => first.fireAt - second.fireAt),
            });
        },

        cancel: async (id) => phone.setState({ pendingAlerts: readQueue().filter((alert) => alert.id !== id) }),
        cancelAll: async () => phone.setState({ pendingAlerts: [] }),
        listPending: async () => readQueue(),
        async dismissDelivered(shouldDismiss) {
            const { deliveredAlerts } = phone.getState();
            phone.setState({
                deliveredAlerts: deliveredAlerts.filter((alert) => !('id' in alert && shouldDismiss(alert))),
            });
        },
        presentNow: async (text) => phone.setState({ deliveredAlerts: [...phone.getState().deliveredAlerts, text] }),

        subscribeToTaps(listener) {
            const handleTap = (date: LocalDate | null) => {
                if (date) {
                    phone.setState({ tappedDate: null });
                    listener(date);
                }
            };
            handleTap(phone.getState().tappedDate);
            return subscribeToField(phone, 'tappedDate', handleTap);
        },
    };
}
