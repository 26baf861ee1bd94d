import { requestAlertPermission } from '@/store/alerts/requestAlertPermission';
import { syncAlerts } from '@/store/alerts/syncAlerts';
import { useAppState, useAppStore, useLocale } from '@/store/hooks';
import Banner from '../Banner/Banner';
import Button from '../Button/Button';

/** Explains why alerts will not arrive, with the action that fixes it. Renders nothing when they will. */
export default function AlertNotice() {
    const { t } = useLocale();
    const store = useAppStore();
    const permission = useAppState((state) => (state.isRequestingPermission ? null : state.notificationPermission));
    const mutedChannels = useAppState((state) => state.mutedChannels);
    const queueStatus = useAppState((state) => state.queueStatus);
    const settingsButton = (
        <Button variant='inset' label={t('action.openSettings')} onPress={store.services.device.openSettings} />
    );

    if (permission === 'askable' || permission === 'blocked') {
        return (
            <Banner isAlert title={t('queue.off')} lines={[t('queue.offHint')]}>
                {permission === 'askable' ? (
                    <Button variant='inset' label={t('queue.allow')} onPress={() => requestAlertPermission(store)} />
                ) : (
                    settingsButton
                )}
            </Banner>
        );
    }
    if (queueStatus?.hasSyncError || queueStatus?.failedCount) {
        const { failedCount } = queueStatus;
        const title = failedCount > 0 ? t('queue.failed', { count: failedCount }) : t('queue.syncFailed');
        return (
            <Banner isAlert title={title} lines={[t('queue.failedHint')]}>
                <Button variant='inset' label={t('action.retry')} onPress={() => syncAlerts(store)} />
            </Banner>
        );
    }
    if (mutedChannels.length > 0) {
        const channels = mutedChannels.map((channel) => t(`alert.channel.${channel}`)).join('; ');
        return (
            <Banner isAlert title={t('queue.muted', { channels })} lines={[t('queue.mutedHint')]}>
                {settingsButton}
            </Banner>
        );
    }
    return null;
}
