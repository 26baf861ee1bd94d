import { readdirSync, readFileSync } from 'node:fs';
import { buildSchedule } from '@/core/schedule';
import type { Observer } from '@/types/model';
import { convertToReferenceDay, type ReferenceDay } from './referenceFormat';
import { measureErrorSeconds } from './skyComparison';

const REFERENCE_DIRECTORY = 'test/fixtures/calendar/reference';
const SUNRISE_TOLERANCE_SECONDS = 60;
const PARANA_TOLERANCE_SECONDS = 300;
const EXACT_FIELDS = [
    'date',
    'tithi',
    'masa',
    'adhika',
    'year',
    'nakshatra',
    'sankranti',
    'ekadashi',
    'mahadvadashi',
    'festivals',
    'fast',
    'fastKeptDayBefore',
] as const;

interface ReferenceFile {
    place: Observer;
    days: (ReferenceDay & { borderlineFields?: string[] })[];
}

export interface DayComparison {
    label: string;
    isBorderline: boolean;
    isEkadashiFast: boolean;
    /** Differing fields that the reference row does not mark as borderline. */
    mismatchedFields: string[];
    mismatchedBorderlineFields: string[];
    /** 0 when the parana is borderline or absent. */
    paranaErrorSeconds: number;
}

function measureParanaErrorSeconds(actual: ReferenceDay, expected: ReferenceDay): number {
    return Math.max(
        measureErrorSeconds(actual.parana?.start, expected.parana?.start),
        measureErrorSeconds(actual.parana?.end, expected.parana?.end),
    );
}

function listDifferingFields(actual: ReferenceDay, expected: ReferenceDay): string[] {
    const fields: string[] = EXACT_FIELDS.filter(
        (field) => JSON.stringify(actual[field]) !== JSON.stringify(expected[field]),
    );
    if (measureErrorSeconds(actual.sunrise, expected.sunrise) > SUNRISE_TOLERANCE_SECONDS) {
        fields.push('sunrise');
    }
    if (
        measureParanaErrorSeconds(actual, expected) > PARANA_TOLERANCE_SECONDS ||
        actual.parana?.startReason !== expected.parana?.startReason ||
        actual.parana?.endReason !== expected.parana?.endReason
    ) {
        fields.push('parana');
    }
    return fields;
}

export function listReferenceFiles(): string[] {
    const paths = readdirSync(REFERENCE_DIRECTORY, { recursive: true, encoding: 'utf8' });
    return paths.filter((path) => path.endsWith('.json'));
}

export function compareReferenceFile(path: string): DayComparison[] {
    const { place, days }: ReferenceFile = JSON.parse(readFileSync(`${REFERENCE_DIRECTORY}/${path}`, 'utf8'));
    const actualDays = buildSchedule(place, days[0]!.date, days.length).map(convertToReferenceDay);
    return days.map(({ borderlineFields = [], ...expected }, dayIndex) => {
        const actual = actualDays[dayIndex]!;
        const differingFields = listDifferingFields(actual, expected);
        return {
            label: `${path} ${expected.date}`,
            isBorderline: borderlineFields.length > 0,
            isEkadashiFast: expected.ekadashi !== undefined,
            mismatchedFields: differingFields.filter((field) => !borderlineFields.includes(field)),
            mismatchedBorderlineFields: differingFields.filter((field) => borderlineFields.includes(field)),
            paranaErrorSeconds: borderlineFields.includes('parana') ? 0 : measureParanaErrorSeconds(actual, expected),
        };
    });
}
