import type { Instant } from '@/types/model';
import { DAY_MS, SECOND_MS } from './instant';
import { findZone } from './zoneCatalog';

// This is the only use of Intl.DateTimeFormat. Hermes on iOS mislabels the output of formatToParts and may ignore
// hourCycle, so the offset is parsed from all-numeric en-US text, where "24" and AM/PM are tolerated.
const NUMERIC_FIELDS: Intl.DateTimeFormatOptions = {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
    hourCycle: 'h23',
};

interface ZoneCache {
    formatter: Intl.DateTimeFormat;
    /** UTC offset at 00:00 UTC, by epoch day. */
    dailyOffsets: Map<number, number>;
}

/** `null` marks a zone that the operating system does not support. */
const cachesByZone = new Map<string, ZoneCache | null>();

function createZoneCache(timeZone: string): ZoneCache | null {
    const zone = findZone(timeZone);
    for (const id of zone ? [zone.id, ...zone.aliases] : [timeZone]) {
        try {
            const formatter = new Intl.DateTimeFormat('en-US', { ...NUMERIC_FIELDS, timeZone: id });
            return { formatter, dailyOffsets: new Map() };
        } catch {
            // RangeError: the operating system may know the zone under the next alias.
        }
    }
    return null;
}

function getZoneCache(timeZone: string): ZoneCache | null {
    let cache = cachesByZone.get(timeZone);
    if (cache === undefined) {
        cache = createZoneCache(timeZone);
        cachesByZone.set(timeZone, cache);
    }
    return cache;
}

function readOffset(formatter: Intl.DateTimeFormat, instant: Instant): number {
    const text = formatter.format(instant);
    const fields = /(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\s*([AP]M)?/i.exec(text);
    if (!fields) {
        throw new Error(`Cannot parse Intl.DateTimeFormat output "${text}" for instant=${instant}`);
    }
    const [, month, day, year, hour, minute, second, dayPeriod] = fields;
    const afternoonHours = dayPeriod?.toUpperCase() === 'PM' ? 12 : 0;
    const hourOfDay = (Number(hour) % (dayPeriod ? 12 : 24)) + afternoonHours;
    const wallTime = Date.UTC(Number(year), Number(month) - 1, Number(day), hourOfDay, Number(minute), Number(second));
    return wallTime - Math.floor(instant / SECOND_MS) * SECOND_MS;
}

function getDailyOffset(cache: ZoneCache, epochDay: number): number {
    let offset = cache.dailyOffsets.get(epochDay);
    if (offset === undefined) {
        offset = readOffset(cache.formatter, epochDay * DAY_MS);
        cache.dailyOffsets.set(epochDay, offset);
    }
    return offset;
}

export function isZoneSupported(timeZone: string): boolean {
    return getZoneCache(timeZone) !== null;
}

/** Returns wall-clock time minus UTC in milliseconds. Throws RangeError for an unsupported `timeZone`. */
export function getZoneOffset(instant: Instant, timeZone: string): number {
    const cache = getZoneCache(timeZone);
    if (!cache) {
        throw new RangeError(`Unsupported timeZone "${timeZone}"`);
    }
    // Intl is a native call on a phone, so an individual instant is formatted only on the day of a transition.
    const epochDay = Math.floor(instant / DAY_MS);
    const offset = getDailyOffset(cache, epochDay);
    return offset === getDailyOffset(cache, epochDay + 1) ? offset : readOffset(cache.formatter, instant);
}
