import { useState } from 'react';
import { View } from 'react-native';
import AppText from '@/components/AppText/AppText';
import Button from '@/components/Button/Button';
import Card from '@/components/Card/Card';
import Pill from '@/components/Pill/Pill';
import UpdateLocationButton from '@/components/UpdateLocationButton/UpdateLocationButton';
import WrapRow from '@/components/WrapRow/WrapRow';
import ZoneRow from '@/components/ZoneRow/ZoneRow';
import { formatCoordinates, formatPlaceName } from '@/i18n/placeText';
import { useAppStore, useLocale } from '@/store/hooks';
import { checkTravel } from '@/store/locationActions';
import { activatePlace, deletePlace } from '@/store/profileActions';
import type { Place } from '@/types/model';
import { styles } from './PlacesScreen.styles';
import RenameForm from './RenameForm';
import { useAnnouncement } from '@/components/useAnnouncement';

interface PlaceCardProps {
    place: Place;
}

export default function PlaceCard({ place }: PlaceCardProps) {
    const locale = useLocale();
    const { t } = locale;
    const store = useAppStore();
    const [pendingAction, setPendingAction] = useState<'rename' | 'delete' | null>(null);
    const name = formatPlaceName(locale, place);
    const cancelAction = () => setPendingAction(null);
    const [isDeleteBlocked, setIsDeleteBlocked] = useState(false);
    const deleteQuestion = pendingAction === 'delete' && t('places.confirmDelete', { name });
    const blockedReason = isDeleteBlocked && place.active && t('places.deleteBlocked');

    const requestDeletion = () => (place.active ? setIsDeleteBlocked(true) : setPendingAction('delete'));

    const handleActivate = () => {
        setIsDeleteBlocked(false);
        activatePlace(store, place.id);
        void checkTravel(store);
    };

    useAnnouncement(deleteQuestion || blockedReason);
    return (
        <Card role='group' aria-label={name} style={[styles.card, place.active && styles.activeCard]}>
            <View style={styles.block}>
                <WrapRow style={styles.titleRow}>
                    <AppText variant='heading'>{name}</AppText>
                    {place.active && <Pill hasDot label={t('places.active')} />}
                </WrapRow>
                <AppText
                    variant='caption'
                    color='secondary'>{`${t(`places.mode.${place.mode}`)} · ${formatCoordinates(locale, place)}`}</AppText>
            </View>
            <ZoneRow timeZone={place.timeZone} placeId={place.id} />
            <View style={styles.block}>
                {pendingAction === 'rename' && (
                    <RenameForm placeId={place.id} initialName={name} onClose={cancelAction} />
                )}
                {deleteQuestion && (
                    <>
                        <AppText role='alert'>{deleteQuestion}</AppText>
                        <WrapRow>
                            <Button
                                variant='primary'
                                label={t('places.delete')}
                                onPress={() => deletePlace(store, place.id)}
                            />
                            <Button variant='inset' label={t('action.cancel')} onPress={cancelAction} />
                        </WrapRow>
                    </>
                )}
                {pendingAction === null && (
                    <WrapRow>
                        {!place.active && (
                            <Button variant='primary' label={t('places.activate')} onPress={handleActivate} />
                        )}
                        <Button variant='inset' label={t('places.rename')} onPress={() => setPendingAction('rename')} />
                        <Button variant='inset' label={t('places.delete')} onPress={requestDeletion} />
                        {place.mode === 'gps' && <UpdateLocationButton variant='inset' />}
                    </WrapRow>
                )}
                {blockedReason && (
                    <AppText variant='caption' role='alert'>
                        {blockedReason}
                    </AppText>
                )}
            </View>
        </Card>
    );
}
