import PlaceMethods from '@/components/PlaceMethods/PlaceMethods';
import Screen from '@/components/Screen/Screen';
import ScreenHeader from '@/components/ScreenHeader/ScreenHeader';
import ScrollBody from '@/components/ScrollBody/ScrollBody';
import Section from '@/components/Section/Section';
import StorageNotice from '@/components/StorageNotice/StorageNotice';
import { useAppState, useLocale } from '@/store/hooks';
import PlaceCard from './PlaceCard';

export default function PlacesScreen() {
    const { t } = useLocale();
    const places = useAppState((state) => state.places);
    return (
        <Screen>
            <ScreenHeader hasBackButton title={t('places.title')} />
            <ScrollBody>
                <StorageNotice />
                {places.map((place) => (
                    <PlaceCard key={place.id} place={place} />
                ))}
                <Section title={t('places.add')} description={t('places.fixedHint')}>
                    <PlaceMethods />
                </Section>
            </ScrollBody>
        </Screen>
    );
}
