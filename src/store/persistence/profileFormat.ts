import { boolean, number, object, string, type Schema } from 'yup';
import { DEFAULT_SETTINGS } from '@/core/defaultSettings';
import { MAX_DEGREES } from '@/core/places/coordinates';
import { normalizeZone } from '@/core/time/zoneCatalog';
import { isZoneSupported } from '@/core/time/zoneOffset';
import type { Place, Settings } from '@/types/model';
import type { Profile } from '../state';

/** Raising this needs a migration and a new frozen fixture; see docs/architecture.md. */
const FORMAT_VERSION = 1;

/** `damaged` carries whatever part of the profile was valid. */
export type ParsedProfile = { status: 'valid' | 'damaged'; profile: Profile } | { status: 'newerVersion' };

const placeSchema = object({
    id: string().required(),
    name: string().required(),
    mode: string().oneOf(['city', 'gps', 'manual']).required(),
    latitude: number().min(-MAX_DEGREES.latitude).max(MAX_DEGREES.latitude).required(),
    longitude: number().min(-MAX_DEGREES.longitude).max(MAX_DEGREES.longitude).required(),
    timeZone: string()
        .required()
        .test((timeZone) => typeof timeZone === 'string' && isZoneSupported(timeZone)),
    detectedTimeZone: string(),
    active: boolean().required(),
    createdAt: string().required(),
    lastCheckedDate: string().required(),
}).required();

const toggleSchema = boolean().required();

const SETTING_SCHEMAS: Record<keyof Settings, Schema> = {
    remindBefore: toggleSchema,
    remindAt: toggleSchema,
    festivalEve: toggleSchema,
    festivalBrahma: toggleSchema,
    sandhyas: object({ gayatri: toggleSchema, savitri: toggleSchema, sarasvati: toggleSchema }).required(),
    fastingRules: string().oneOf(['full', 'simple']).required(),
    language: string().oneOf(['ru', 'en', 'device']).required(),
};

function parseJsonObject(text: string): { version?: unknown; places?: unknown; settings?: Record<string, unknown> } {
    try {
        return JSON.parse(text) ?? {};
    } catch {
        return {};
    }
}

/** Keeps the valid places, and makes exactly one of them active. */
function recoverPlaces(storedPlaces: unknown[]): Place[] {
    const places = storedPlaces.filter((place): place is Place => placeSchema.isValidSync(place, { strict: true }));
    const activePlace = places.find((place) => place.active) ?? places[0];
    return places.map((place) => ({
        ...place,
        timeZone: normalizeZone(place.timeZone),
        active: place === activePlace,
    }));
}

export function serializeProfile({ places, settings }: Profile): string {
    return JSON.stringify({ version: FORMAT_VERSION, places, settings });
}

/** `text` is null when nothing has been stored yet. */
export function parseProfile(text: string | null): ParsedProfile {
    if (text === null) {
        return { status: 'valid', profile: { places: [], settings: DEFAULT_SETTINGS } };
    }
    const stored = parseJsonObject(text);
    if (typeof stored.version === 'number' && stored.version > FORMAT_VERSION) {
        return { status: 'newerVersion' };
    }
    const storedPlaces = Array.isArray(stored.places) ? stored.places : null;
    const places = recoverPlaces(storedPlaces ?? []);
    const validSettings = Object.entries(SETTING_SCHEMAS)
        .filter(([key, schema]) => schema.isValidSync(stored.settings?.[key], { strict: true }))
        .map(([key]) => [key, stored.settings?.[key]]);
    const isValid =
        stored.version === FORMAT_VERSION &&
        places.length === storedPlaces?.length &&
        validSettings.length === Object.keys(SETTING_SCHEMAS).length;
    const settings = { ...DEFAULT_SETTINGS, ...Object.fromEntries(validSettings) };
    return { status: isValid ? 'valid' : 'damaged', profile: { places, settings } };
}
