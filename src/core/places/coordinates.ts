import type { Coordinates } from '@/types/model';

export type Axis = keyof Coordinates;

export type CoordinateError =
    | 'empty'
    | 'tooLong'
    | 'notANumber'
    | 'ambiguous'
    | 'signAndHemisphere'
    | 'wrongHemisphere'
    | 'minutesOutOfRange'
    | 'outOfRange'
    | 'tooManyDecimals';

export type CoordinateResult = { value: number; error?: undefined } | { value?: undefined; error: CoordinateError };

export const MAX_DEGREES: Record<Axis, number> = { latitude: 90, longitude: 180 };
const MAX_DECIMALS = 6;
const MAX_INPUT_LENGTH = 100;

/** Each pattern is matched against lower-case letters only. Latin "c" and Cyrillic "е" are accepted as homoglyphs. */
const HEMISPHERES = [
    { axis: 'latitude', sign: 1, pattern: /^(n|north|[сc]ш?)$/ },
    { axis: 'latitude', sign: -1, pattern: /^(s|south|юш?)$/ },
    { axis: 'longitude', sign: 1, pattern: /^([eе]|east|вд?)$/ },
    { axis: 'longitude', sign: -1, pattern: /^(w|west|зд?)$/ },
] as const;

const LABEL = '([a-zа-я][a-zа-я. ]*)?';
const PARTS_PATTERN = new RegExp(`^${LABEL}([+-])? ?([\\d.,°'" ]+)${LABEL}$`);

// Only the last component of an angle may have a fraction.
const DECIMAL = '(\\d+(?:[.,]\\d*)?)';
const ANGLE_PATTERNS = [
    /^([.,]\d+) ?°?$/,
    new RegExp(`^${DECIMAL} ?°?$`),
    new RegExp(`^(\\d+) ?° ?${DECIMAL} ?'?$`),
    new RegExp(`^(\\d+) ?° ?(\\d+) ?' ?${DECIMAL} ?"?$`),
];

function normalizeInput(text: string): string {
    return text
        .toLowerCase()
        .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
        .replace(/[−‐‑‒–—―﹣－]/g, '-')
        .replace(/[º˚]/g, '°')
        .replace(/[′’‘`´]/g, "'")
        .replace(/[″”“«»]|''/g, '"')
        .replace(/\s+/g, ' ')
        .trim();
}

function parseAngle(text: string, maxDecimals: number): CoordinateResult {
    const match = ANGLE_PATTERNS.map((pattern) => pattern.exec(text)).find((result) => result !== null);
    if (!match) {
        return { error: /\d\D+\d/.test(text) ? 'ambiguous' : 'notANumber' };
    }
    const [degrees = 0, minutes = 0, seconds = 0] = match.slice(1).map((part) => Number(part.replace(',', '.')));
    if (minutes >= 60 || seconds >= 60) {
        return { error: 'minutesOutOfRange' };
    }
    const decimalCount = /[.,](\d+)/.exec(text)?.[1]?.length ?? 0;
    return decimalCount > maxDecimals
        ? { error: 'tooManyDecimals' }
        : { value: degrees + minutes / 60 + seconds / 3600 };
}

function parseSign(signText: string | undefined, labels: string[], axis: Axis): CoordinateResult {
    if (labels.length === 0) {
        return { value: signText === '-' ? -1 : 1 };
    }
    const hemispheres = labels.map((label) =>
        HEMISPHERES.find(({ pattern }) => pattern.test(label.replace(/[. ]/g, ''))),
    );
    const [hemisphere] = hemispheres;
    if (!hemisphere) {
        return { error: 'notANumber' };
    }
    if (signText || hemispheres.length > 1) {
        return { error: 'signAndHemisphere' };
    }
    return hemisphere.axis === axis ? { value: hemisphere.sign } : { error: 'wrongHemisphere' };
}

export function roundCoordinate(degrees: number): number {
    // Adding 0 turns -0 into 0.
    return Number(degrees.toFixed(MAX_DECIMALS)) + 0;
}

/** Parses decimal degrees or degrees, minutes and seconds, with a sign or an English or Russian hemisphere. */
export function parseCoordinate(input: string, axis: Axis, maxDecimals = MAX_DECIMALS): CoordinateResult {
    if (input.length > MAX_INPUT_LENGTH) {
        return { error: 'tooLong' };
    }
    const text = normalizeInput(input);
    const parts = PARTS_PATTERN.exec(text.replace(/ ?[,;]$/, ''));
    if (!parts) {
        return { error: text === '' ? 'empty' : 'notANumber' };
    }
    if (/' ?[\d.,]+ ?[sсc]$/.test(text)) {
        // After unmarked seconds, this letter can be either their unit or a hemisphere.
        return { error: 'ambiguous' };
    }
    const [, prefix, signText, angleText = '', suffix] = parts;
    const labels = [prefix, suffix].filter((label) => label !== undefined);
    const angle = parseAngle(angleText.trim(), maxDecimals);
    if (angle.error) {
        return angle;
    }
    const sign = parseSign(signText, labels, axis);
    if (sign.error) {
        return sign;
    }
    return angle.value > MAX_DEGREES[axis]
        ? { error: 'outOfRange' }
        : { value: roundCoordinate(sign.value * angle.value) };
}

function parsePairMember(text: string, axis: Axis): number | undefined {
    // "55, 75" could be one decimal number, and "N55 45.1" degrees with minutes.
    const isInteger = !/\d[.,]\d|°/.test(text);
    // In "55.75 - 37.62" the dash could be a separator or a sign.
    const hasDetachedSign = text.includes('- ');
    return isInteger || hasDetachedSign ? undefined : parseCoordinate(text, axis, Infinity).value;
}

/** Parses "latitude, longitude" as copied from a map. Returns null unless `input` has exactly one reading. */
export function parseCoordinatePair(input: string): Coordinates | null {
    if (input.length > MAX_INPUT_LENGTH || parseCoordinate(input, 'latitude', Infinity).value !== undefined) {
        return null;
    }
    const text = normalizeInput(input.replace(/[()[\]]/g, ''));
    const readings = new Map<string, Coordinates>();
    for (const { index } of text.matchAll(/[,; ]/g)) {
        const [first, second] = [text.slice(0, index), text.slice(index + 1)];
        const latitude = parsePairMember(first, 'latitude');
        const longitude = parsePairMember(second, 'longitude');
        // "55° 75.5" is a mistyped angle, not a pair.
        const hasSameNotation = first.includes('°') === second.includes('°');
        if (latitude !== undefined && longitude !== undefined && hasSameNotation) {
            readings.set(`${latitude} ${longitude}`, { latitude, longitude });
        }
    }
    return readings.size === 1 ? [...readings.values()][0]! : null;
}
