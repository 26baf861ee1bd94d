import { readFileSync } from 'node:fs';
import { createEphemeris } from '@/core/astronomy/ephemeris';
import { findTithiStart, getTithi, getTithiIndex } from '@/core/calendar/tithi';
import { buildSchedule } from '@/core/schedule';
import { HOUR_MS, SECOND_MS } from '@/core/time/instant';

export interface SunEventComparison {
    label: string;
    latitude: number;
    /** Infinity when the event is wrongly present or missing. */
    errorSeconds: number;
}

function readCsvRows(fileName: string): string[][] {
    const lines = readFileSync(`test/fixtures/sky/${fileName}`, 'utf8').trim().split(/\r?\n/);
    return lines.slice(1).map((line) => line.split(','));
}

/** Returns 0 when both instants are missing, and Infinity when only one is. */
export function measureErrorSeconds(actual: number | string | null | undefined, expected: string | undefined): number {
    if (!actual || !expected) {
        return !actual && !expected ? 0 : Infinity;
    }
    return Math.abs(new Date(actual).getTime() - Date.parse(expected)) / SECOND_MS;
}

/** Compares every event of sun.csv. Of a grazing date only the solar noon is compared. */
export function compareSunEvents(): SunEventComparison[] {
    return readCsvRows('sun.csv').flatMap((row) => {
        const [place, latitude, longitude, timeZone = '', date = '', sunrise, solarNoon, sunset, grazing] = row;
        const observer = { latitude: Number(latitude), longitude: Number(longitude), timeZone };
        const actual = buildSchedule(observer, date, 1)[0]!;
        const expected = { sunrise, solarNoon, sunset };
        const events = grazing ? (['solarNoon'] as const) : (['sunrise', 'solarNoon', 'sunset'] as const);
        return events.map((event) => ({
            label: `${place} ${date} ${event}`,
            latitude: observer.latitude,
            errorSeconds: measureErrorSeconds(actual[event], expected[event]),
        }));
    });
}

/** Compares every row of tithis.csv. A wrong tithi number gives an infinite error. */
export function compareTithiStarts(): { label: string; errorSeconds: number }[] {
    const ephemeris = createEphemeris();
    return readCsvRows('tithis.csv').map(([tithi, start = '']) => {
        const instant = Date.parse(start) + HOUR_MS;
        const isSameTithi = getTithi(getTithiIndex(ephemeris, instant)) === Number(tithi);
        const errorSeconds = isSameTithi ? measureErrorSeconds(findTithiStart(ephemeris, instant), start) : Infinity;
        return { label: start, errorSeconds };
    });
}
