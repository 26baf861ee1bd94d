import { useState } from 'react';
import { useAppStore, useLocale } from '@/store/hooks';
import { updateLocation } from '@/store/locationActions';
import AppText from '../AppText/AppText';
import Button from '../Button/Button';
import { useAnnouncement } from '../useAnnouncement';

interface UpdateLocationButtonProps {
    variant: 'secondary' | 'inset';
}

const OUTCOME_KEYS = {
    updated: 'location.updated',
    denied: 'location.deniedTitle',
    unavailable: 'location.unavailableTitle',
} as const;

export default function UpdateLocationButton({ variant }: UpdateLocationButtonProps) {
    const { t } = useLocale();
    const store = useAppStore();
    const [status, setStatus] = useState<'idle' | 'locating' | keyof typeof OUTCOME_KEYS>('idle');
    const isLocating = status === 'locating';
    const outcome = status !== 'idle' && !isLocating && t(OUTCOME_KEYS[status]);

    const handlePress = async () => {
        setStatus('locating');
        setStatus((await updateLocation(store)) ?? 'updated');
    };

    useAnnouncement(outcome);
    return (
        <>
            <Button
                variant={variant}
                label={t(isLocating ? 'location.locating' : 'location.update')}
                disabled={isLocating}
                onPress={handlePress}
            />
            {outcome && (
                <AppText variant='caption' role='alert'>
                    {outcome}
                </AppText>
            )}
            {status === 'denied' && (
                <Button
                    variant={variant}
                    label={t('action.openSettings')}
                    onPress={store.services.device.openSettings}
                />
            )}
        </>
    );
}
