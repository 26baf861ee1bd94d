import { useState } from 'react';
import { parseCoordinatePair } from '@/core/places/coordinates';
import { validatePlaceForm, type PlaceFormErrors, type PlaceFormValues } from '@/core/places/placeForm';

type Field = keyof PlaceFormValues;

/** Spreads a "latitude, longitude" pair in the latitude field over both fields. */
function splitPair(values: PlaceFormValues): PlaceFormValues {
    const pair = parseCoordinatePair(values.latitude);
    return pair ? { ...values, latitude: String(pair.latitude), longitude: String(pair.longitude) } : values;
}

export function usePlaceForm(defaultName: string) {
    const [values, setValues] = useState<PlaceFormValues>({ name: defaultName, latitude: '', longitude: '' });
    const [errors, setErrors] = useState<PlaceFormErrors>({});
    // A pair typed key by key stays in its field, and counts only if it contradicts no longitude.
    const effectiveValues = values.longitude.trim() === '' ? splitPair(values) : values;

    const changeField = (field: Field, text: string) => {
        const changedValues = { ...values, [field]: text };
        const isPaste = field === 'latitude' && Math.abs(text.length - values.latitude.length) > 1;
        const nextValues = isPaste ? splitPair(changedValues) : changedValues;
        setValues(nextValues);
        setErrors(nextValues === changedValues ? { ...errors, [field]: undefined } : { name: errors.name });
    };

    /** Shows the errors, and returns the first invalid field, if any. */
    const validateFields = (): Field | undefined => {
        const nextErrors = validatePlaceForm(effectiveValues);
        setErrors(nextErrors);
        return (['name', 'latitude', 'longitude'] as const).find((field) => nextErrors[field]);
    };

    const isDirty = values.name !== defaultName || values.latitude !== '' || values.longitude !== '';
    return { values, effectiveValues, errors, isDirty, changeField, validateFields };
}
