import { i18n } from '@/i18n/translations';
import type { AlertChannel } from '@/services/types';
import type { AppStore } from '../appStore';
import { saveAlertRecords } from '../persistence/records';
import { selectLanguage, type QueueStatus } from '../state';
import { applyAlertPlan } from './deviceQueue';
import { runWithQueueLock } from './runWithQueueLock';

const EMPTY_QUEUE: QueueStatus = { queueUntil: null, failedCount: 0, hasSyncError: false };

export function configureChannels(store: AppStore): Promise<void> {
    const t = i18n.getFixedT(selectLanguage(store.getState()));
    return store.services.alertScheduler.configureChannels({
        sandhya: t('alert.channel.sandhya'),
        festival: t('alert.channel.festival'),
    });
}

async function listMutedChannelsInUse(store: AppStore): Promise<AlertChannel[]> {
    const channels = await store.services.alertScheduler.listMutedChannels().catch(() => []);
    const { remindBefore, remindAt, festivalEve, festivalBrahma } = store.getState().settings;
    return channels.filter((channel) =>
        channel === 'sandhya' ? remindBefore || remindAt : festivalEve || festivalBrahma,
    );
}

async function replaceQueue(store: AppStore, isSuperseded: () => boolean): Promise<QueueStatus | null> {
    const { services } = store;
    const { alertScheduler } = services;
    await configureChannels(store);
    const notificationPermission = await alertScheduler.permission.getState();
    store.setState({ notificationPermission, mutedChannels: await listMutedChannelsInUse(store) });
    if (notificationPermission !== 'granted') {
        await alertScheduler.cancelAll();
        await saveAlertRecords(services.storage, []);
        return EMPTY_QUEUE;
    }
    const { schedule, settings, queueStatus } = store.getState();
    if (!schedule) {
        return null;
    }
    return applyAlertPlan(services, schedule, settings, {
        cancelsObsolete: true,
        trustsPendingList: queueStatus !== null,
        isSuperseded,
    });
}

/** Makes the device's queue match the current state. Never rejects: a failure is reported in `queueStatus`. */
export function syncAlerts(store: AppStore): Promise<void> {
    return store.runAlertSync(async (isSuperseded) => {
        try {
            const queueStatus = await runWithQueueLock(() => replaceQueue(store, isSuperseded));
            if (queueStatus) {
                store.setState({ queueStatus });
            }
        } catch {
            store.setState({ queueStatus: { ...EMPTY_QUEUE, hasSyncError: true } });
        }
    });
}
