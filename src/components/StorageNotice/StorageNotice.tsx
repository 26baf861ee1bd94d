import { useAppState, useAppStore, useLocale } from '@/store/hooks';
import { saveProfile } from '@/store/persistence/profile';
import Banner from '../Banner/Banner';
import Button from '../Button/Button';

/** Reports a failed save or a repaired profile. Renders nothing otherwise. */
export default function StorageNotice() {
    const { t } = useLocale();
    const store = useAppStore();
    const hasSaveFailed = useAppState((state) => state.hasSaveFailed);
    const wasProfileRepaired = useAppState((state) => state.wasProfileRepaired);

    if (hasSaveFailed) {
        return (
            <Banner isAlert title={t('fault.saveFailedTitle')} lines={[t('fault.saveFailed')]}>
                <Button variant='inset' label={t('action.retry')} onPress={() => saveProfile(store)} />
            </Banner>
        );
    }
    return (
        wasProfileRepaired && (
            <Banner isAlert title={t('fault.repairedTitle')} lines={[t('fault.repaired')]}>
                <Button
                    variant='inset'
                    label={t('action.dismiss')}
                    onPress={() => store.setState({ wasProfileRepaired: false })}
                />
            </Banner>
        )
    );
}
