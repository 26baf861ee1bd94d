import { object, string, ValidationError } from 'yup';
import { parseCoordinate, type Axis, type CoordinateError } from './coordinates';

export const MAX_NAME_LENGTH = 60;

export type NameError = 'nameEmpty' | 'nameTooLong';

export interface PlaceFormValues {
    name: string;
    latitude: string;
    longitude: string;
}

export type PlaceFormErrors = Partial<Record<keyof PlaceFormValues, NameError | CoordinateError>>;

function createCoordinateSchema(axis: Axis) {
    return string().test((text = '', context) => {
        const { error } = parseCoordinate(text, axis);
        return error ? context.createError({ message: error }) : true;
    });
}

// Messages are error codes; the screens translate them.
const placeFormSchema = object({
    name: string()
        .trim()
        .required('nameEmpty')
        .test('codePointCount', 'nameTooLong', (name = '') => [...name].length <= MAX_NAME_LENGTH),
    latitude: createCoordinateSchema('latitude'),
    longitude: createCoordinateSchema('longitude'),
});

/** Validates the fields present in `values`. The result is empty when they are all valid. */
export function validatePlaceForm(values: Partial<PlaceFormValues>): PlaceFormErrors {
    const fields = Object.keys(values) as (keyof PlaceFormValues)[];
    try {
        placeFormSchema.pick(fields).validateSync(values, { abortEarly: false });
        return {};
    } catch (error) {
        if (!ValidationError.isError(error)) {
            throw error;
        }
        return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
    }
}
