import { useEffect, useState } from 'react';
import Button from '@/components/Button/Button';
import EmptyState from '@/components/EmptyState/EmptyState';
import PlaceMethods from '@/components/PlaceMethods/PlaceMethods';
import Screen from '@/components/Screen/Screen';
import ScreenHeader from '@/components/ScreenHeader/ScreenHeader';
import ScrollBody from '@/components/ScrollBody/ScrollBody';
import { useCompletePlaceSetup } from '@/routes/useCompletePlaceSetup';
import { useAppStore, useLocale } from '@/store/hooks';
import { activateGpsPlace, readPosition, type LocationFailure } from '@/store/locationActions';

export default function MyLocationScreen() {
    const { t } = useLocale();
    const store = useAppStore();
    const completeSetup = useCompletePlaceSetup();
    // The position is being read whenever this is null.
    const [failure, setFailure] = useState<LocationFailure | null>(null);

    useEffect(() => {
        if (failure) {
            return undefined;
        }
        let isCancelled = false;
        void readPosition(store.services, true).then((result) => {
            if (isCancelled) {
                return;
            }
            if (typeof result === 'string') {
                setFailure(result);
            } else {
                completeSetup(() => activateGpsPlace(store, result));
            }
        });
        return () => {
            isCancelled = true;
        };
    }, [failure, store, completeSetup]);

    return (
        <Screen>
            <ScreenHeader hasBackButton title={t('location.title')} />
            <ScrollBody>
                {failure ? (
                    <>
                        <EmptyState
                            icon='navigate-outline'
                            title={t(`location.${failure}Title`)}
                            message={t(`location.${failure}`)}>
                            {failure === 'denied' && (
                                <Button label={t('action.openSettings')} onPress={store.services.device.openSettings} />
                            )}
                            <Button label={t('action.retry')} onPress={() => setFailure(null)} />
                        </EmptyState>
                        <PlaceMethods hidesGps />
                    </>
                ) : (
                    <EmptyState icon='spinner' message={t('location.locating')} />
                )}
            </ScrollBody>
        </Screen>
    );
}
