import { useState } from 'react';
import Banner from '@/components/Banner/Banner';
import Card from '@/components/Card/Card';
import ListRow from '@/components/ListRow/ListRow';
import Screen from '@/components/Screen/Screen';
import ScreenHeader from '@/components/ScreenHeader/ScreenHeader';
import ScrollBody from '@/components/ScrollBody/ScrollBody';
import TextField from '@/components/TextField/TextField';
import { listZoneCandidates, selectZone } from '@/core/places/zoneLookup';
import { formatTime } from '@/i18n/dateText';
import { formatZone } from '@/i18n/placeText';
import { useCompletePlaceSetup } from '@/routes/useCompletePlaceSetup';
import type { City } from '@/services/types';
import { useAppStore, useLocale } from '@/store/hooks';
import { addPlace } from '@/store/profileActions';
import CityResults from './CityResults';

export default function CitySearchScreen() {
    const locale = useLocale();
    const { t } = locale;
    const store = useAppStore();
    const completeSetup = useCompletePlaceSetup();
    const [query, setQuery] = useState('');
    const [zoneChoice, setZoneChoice] = useState<{ city: City; zones: string[] } | null>(null);
    const now = store.services.clock.getNow();

    const saveCity = ({ name, latitude, longitude }: City, timeZone: string) =>
        completeSetup(() => addPlace(store, { name, latitude, longitude, timeZone, mode: 'city' }));

    const selectCity = (city: City) => {
        const zones = listZoneCandidates(city, now);
        if (zones.length > 1) {
            setZoneChoice({ city, zones });
        } else {
            saveCity(city, selectZone(zones, store.getState().device.timeZone, now));
        }
    };

    const changeQuery = (text: string) => {
        setQuery(text);
        setZoneChoice(null);
    };

    return (
        <Screen>
            <ScreenHeader hasBackButton title={t('citySearch.title')} />
            <ScrollBody>
                <TextField isSearch autoFocus label={t('citySearch.field')} value={query} onChangeText={changeQuery} />
                {zoneChoice ? (
                    <>
                        <Banner
                            isAlert
                            variant='quiet'
                            title={t('citySearch.chooseZone', { name: zoneChoice.city.name })}
                            lines={[t('citySearch.chooseZoneHint')]}
                        />
                        {zoneChoice.zones.map((timeZone) => (
                            <Card key={timeZone}>
                                <ListRow
                                    icon='time-outline'
                                    title={formatZone(locale, timeZone, now)}
                                    subtitle={t('citySearch.timeNow', {
                                        time: formatTime({ ...locale, timeZone }, now),
                                    })}
                                    onPress={() => saveCity(zoneChoice.city, timeZone)}
                                />
                            </Card>
                        ))}
                    </>
                ) : (
                    <CityResults query={query} onSelect={selectCity} />
                )}
            </ScrollBody>
        </Screen>
    );
}
