import { useState } from 'react';
import Banner from '@/components/Banner/Banner';
import Card from '@/components/Card/Card';
import ListRow from '@/components/ListRow/ListRow';
import { getLocalDate } from '@/core/time/zonedTime';
import { formatDayAndMonth, formatTime } from '@/i18n/dateText';
import type { Locale } from '@/i18n/locale';
import { useAppState, useAppStore, useLocale } from '@/store/hooks';
import type { QueueStatus } from '@/store/state';

function describeQueue(locale: Locale, status: QueueStatus | null): { title: string; lines?: string[] } {
    const { t } = locale;
    if (!status) {
        return { title: t('queue.scheduling') };
    }
    if (status.queueUntil === null) {
        const hasFailed = status.hasSyncError || status.failedCount > 0;
        return hasFailed
            ? { title: t('queue.unconfirmed') }
            : { title: t('queue.empty'), lines: [t('queue.emptyHint')] };
    }
    const date = formatDayAndMonth(locale, getLocalDate(status.queueUntil, locale.timeZone));
    const until = `${date}, ${formatTime(locale, status.queueUntil)}`;
    return { title: t('queue.until', { until, before: date }), lines: [t('queue.untilHint')] };
}

export default function QueueSummary() {
    const locale = useLocale();
    const { t } = locale;
    const { alertScheduler, device } = useAppStore().services;
    const isGranted = useAppState((state) => state.notificationPermission === 'granted');
    const queueStatus = useAppState((state) => state.queueStatus);
    const [testOutcome, setTestOutcome] = useState<'testSent' | 'testFailed'>();

    const sendTestAlert = () =>
        alertScheduler.presentNow({ title: t('alert.testTitle'), body: t('alert.testBody') }).then(
            () => setTestOutcome('testSent'),
            () => setTestOutcome('testFailed'),
        );

    return (
        <>
            {isGranted && <Banner variant='quiet' {...describeQueue(locale, queueStatus)} />}
            <Card>
                <ListRow
                    icon={isGranted ? 'notifications-outline' : 'notifications-off-outline'}
                    title={t(isGranted ? 'queue.granted' : 'queue.notGranted')}
                    subtitle={t('action.openSettings')}
                    onPress={device.openSettings}
                />
                {isGranted && (
                    <ListRow
                        icon='paper-plane-outline'
                        title={t('queue.sendTest')}
                        subtitle={testOutcome && t(`queue.${testOutcome}`)}
                        onPress={sendTestAlert}
                    />
                )}
            </Card>
        </>
    );
}
