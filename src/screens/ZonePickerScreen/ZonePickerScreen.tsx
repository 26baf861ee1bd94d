import { useCallback, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import Screen from '@/components/Screen/Screen';
import ScreenHeader from '@/components/ScreenHeader/ScreenHeader';
import TextField from '@/components/TextField/TextField';
import { isZoneSupported } from '@/core/time/zoneOffset';
import type { RootScreenProps } from '@/routes/types';
import { useAppStore, useLocale } from '@/store/hooks';
import { updatePlace } from '@/store/profileActions';
import ZoneList from './ZoneList';
import { styles } from './ZonePickerScreen.styles';

export default function ZonePickerScreen({ route, navigation }: RootScreenProps<'ZonePicker'>) {
    const { t } = useLocale();
    const store = useAppStore();
    const { timeZone: selectedZone, placeId } = route.params;
    const [query, setQuery] = useState('');
    const [unsupportedZone, setUnsupportedZone] = useState<string>();
    const deferredQuery = useDeferredValue(query.trim());

    const selectZone = useCallback(
        (timeZone: string) => {
            if (!isZoneSupported(timeZone)) {
                setUnsupportedZone(timeZone);
            } else if (placeId) {
                updatePlace(store, placeId, { timeZone });
                navigation.popTo('Places');
            } else {
                navigation.popTo('ManualEntry', { timeZone });
            }
        },
        [store, navigation, placeId],
    );

    return (
        <Screen>
            <ScreenHeader hasBackButton title={t('zone.title')} />
            <View style={styles.search}>
                <TextField
                    isSearch
                    autoFocus
                    autoCapitalize='none'
                    label={t('zone.search')}
                    error={unsupportedZone && t('zone.unsupported', { zone: unsupportedZone })}
                    value={query}
                    onChangeText={setQuery}
                />
            </View>
            <ZoneList query={deferredQuery} selectedZone={selectedZone} onSelect={selectZone} />
        </Screen>
    );
}
