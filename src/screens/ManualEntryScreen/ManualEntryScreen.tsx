import { useMemo, useRef } from 'react';
import { Keyboard, Platform, type TextInput } from 'react-native';
import Banner from '@/components/Banner/Banner';
import Button from '@/components/Button/Button';
import Card from '@/components/Card/Card';
import Screen from '@/components/Screen/Screen';
import ScreenHeader from '@/components/ScreenHeader/ScreenHeader';
import ScrollBody from '@/components/ScrollBody/ScrollBody';
import TextField from '@/components/TextField/TextField';
import ZoneRow from '@/components/ZoneRow/ZoneRow';
import { MAX_DEGREES, parseCoordinate } from '@/core/places/coordinates';
import type { PlaceFormValues } from '@/core/places/placeForm';
import { listZoneCandidates, selectZone } from '@/core/places/zoneLookup';
import type { RootScreenProps } from '@/routes/types';
import { useCompletePlaceSetup } from '@/routes/useCompletePlaceSetup';
import { useAppState, useAppStore, useLocale } from '@/store/hooks';
import { addPlace } from '@/store/profileActions';
import DiscardPrompt from './DiscardPrompt';
import { usePlaceForm } from './usePlaceForm';

// The decimal keypads lack a minus key on iOS and on some Android keyboards, and Android's filters pasted text.
const COORDINATE_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

export default function ManualEntryScreen({ route }: RootScreenProps<'ManualEntry'>) {
    const { t } = useLocale();
    const store = useAppStore();
    const completeSetup = useCompletePlaceSetup();
    const deviceZone = useAppState((state) => state.device.timeZone);
    const { values, effectiveValues, errors, isDirty, changeField, validateFields } = usePlaceForm(
        t('form.defaultName'),
    );
    const nameInput = useRef<TextInput>(null);
    const latitudeInput = useRef<TextInput>(null);
    const longitudeInput = useRef<TextInput>(null);

    const location = useMemo(() => {
        const latitude = parseCoordinate(effectiveValues.latitude, 'latitude').value;
        const longitude = parseCoordinate(effectiveValues.longitude, 'longitude').value;
        if (latitude === undefined || longitude === undefined) {
            return null;
        }
        const coordinates = { latitude, longitude };
        const now = store.services.clock.getNow();
        const zones = listZoneCandidates(coordinates, now);
        return { coordinates, isNearBorder: zones.length > 1, timeZone: selectZone(zones, deviceZone, now) };
    }, [effectiveValues.latitude, effectiveValues.longitude, deviceZone, store]);

    const chosenZone = route.params?.timeZone;
    const timeZone = chosenZone ?? location?.timeZone ?? deviceZone;

    const submitForm = () => {
        const invalidField = validateFields();
        if (invalidField) {
            const inputs = { name: nameInput, latitude: latitudeInput, longitude: longitudeInput };
            inputs[invalidField].current?.focus();
        } else if (location) {
            completeSetup(() =>
                addPlace(store, { ...location.coordinates, name: values.name, mode: 'manual', timeZone }),
            );
        }
    };

    const getFieldProps = (field: keyof PlaceFormValues) => ({
        label: t(`form.${field}`),
        value: values[field],
        error: errors[field] && t(`formError.${errors[field]}`, { limit: field === 'name' ? '' : MAX_DEGREES[field] }),
        onChangeText: (text: string) => changeField(field, text),
        submitBehavior: 'submit' as const,
    });

    return (
        <Screen>
            <ScreenHeader hasBackButton title={t('form.title')} />
            <DiscardPrompt hasUnsavedInput={isDirty}>
                <ScrollBody>
                    <TextField
                        {...getFieldProps('name')}
                        ref={nameInput}
                        selectTextOnFocus
                        enterKeyHint='next'
                        onSubmitEditing={() => latitudeInput.current?.focus()}
                    />
                    <TextField
                        {...getFieldProps('latitude')}
                        ref={latitudeInput}
                        hint={t('form.latitudeHint')}
                        keyboardType={COORDINATE_KEYBOARD}
                        enterKeyHint='next'
                        onSubmitEditing={() => longitudeInput.current?.focus()}
                    />
                    <TextField
                        {...getFieldProps('longitude')}
                        ref={longitudeInput}
                        hint={t('form.longitudeHint')}
                        keyboardType={COORDINATE_KEYBOARD}
                        onSubmitEditing={Keyboard.dismiss}
                    />
                    <Card>
                        <ZoneRow timeZone={timeZone} />
                    </Card>
                    {location?.isNearBorder && !chosenZone && (
                        <Banner variant='quiet' lines={[t('form.zoneUncertain')]} />
                    )}
                    <Button variant='primary' label={t('action.save')} onPress={submitForm} />
                </ScrollBody>
            </DiscardPrompt>
        </Screen>
    );
}
