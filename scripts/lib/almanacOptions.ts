import { parseArgs } from 'node:util';
import { MAX_DEGREES, parseCoordinate, type Axis } from '@/core/places/coordinates';
import { listZoneCandidates } from '@/core/places/zoneLookup';
import { SCHEDULE_DAY_COUNT } from '@/core/schedule';
import { isLocalDate } from '@/core/time/localDate';
import { findZone } from '@/core/time/zoneCatalog';
import { getLocalDate } from '@/core/time/zonedTime';
import { i18n } from '@/i18n/translations';
import type { Instant, LocalDate, Observer } from '@/types/model';

const MAX_DAY_COUNT = 36600;
const MIN_DATE = '1900-01-01';
const MAX_DATE = '2199-12-31';

export interface AlmanacOptions {
    observer: Observer;
    firstDate: LocalDate;
    dayCount: number;
    now: Instant;
    printsAlerts: boolean;
    printsJson: boolean;
}

function parseAxis(flag: string, text: string | undefined, axis: Axis): number {
    const { value, error } = parseCoordinate(text ?? '', axis);
    if (error) {
        throw new Error(`${flag}: ${i18n.t(`formError.${error}`, { limit: MAX_DEGREES[axis] })}`);
    }
    return value;
}

function parseZone(text: string): string {
    const zone = findZone(text);
    if (!zone) {
        throw new Error(`--zone: "${text}" is not an IANA time zone such as Europe/Moscow`);
    }
    return zone.id;
}

function parseDate(flag: string, text: string): LocalDate {
    if (!isLocalDate(text) || text < MIN_DATE || text > MAX_DATE) {
        throw new Error(`${flag}: "${text}" is not a YYYY-MM-DD date from ${MIN_DATE} to ${MAX_DATE}`);
    }
    return text;
}

function parseInstant(text: string): Instant {
    const instant = Date.parse(text);
    if (!/^[\d-]{10}T[\d:.]+(Z|[+-]\d\d:\d\d)$/i.test(text) || Number.isNaN(instant)) {
        throw new Error(`--now: "${text}" is not an ISO 8601 instant with an offset, such as 2027-01-07T09:00:00Z`);
    }
    parseDate('--now', text.slice(0, 10));
    return instant;
}

function parseDayCount(text: string): number {
    const dayCount = Number(text);
    if (!/^\d+$/.test(text) || dayCount < 1 || dayCount > MAX_DAY_COUNT) {
        throw new Error(`--days: "${text}" is not an integer from 1 to ${MAX_DAY_COUNT}`);
    }
    return dayCount;
}

/** Throws an Error whose message names the invalid flag. */
export function parseAlmanacOptions(args: string[]): AlmanacOptions {
    const text = { type: 'string' } as const;
    const flag = { type: 'boolean', default: false } as const;
    const { values } = parseArgs({
        args,
        options: { lat: text, lon: text, zone: text, from: text, days: text, now: text, alerts: flag, json: flag },
    });
    const latitude = parseAxis('--lat', values.lat, 'latitude');
    const longitude = parseAxis('--lon', values.lon, 'longitude');
    const now = values.now === undefined ? Date.now() : parseInstant(values.now.trim());
    const timeZone = parseZone(values.zone ?? listZoneCandidates({ latitude, longitude }, now)[0] ?? 'UTC');
    return {
        observer: { latitude, longitude, timeZone },
        firstDate: parseDate('--from', values.from?.trim() ?? getLocalDate(now, timeZone)),
        dayCount: values.days === undefined ? SCHEDULE_DAY_COUNT : parseDayCount(values.days.trim()),
        now,
        printsAlerts: values.alerts,
        printsJson: values.json,
    };
}
