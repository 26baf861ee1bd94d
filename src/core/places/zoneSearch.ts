import type { Instant } from '@/types/model';
import { createTextMatcher, foldSearchText } from '../search';
import { HOUR_MS, MINUTE_MS } from '../time/instant';
import { ZONES, type ZoneRecord } from '../time/zoneCatalog';
import { getZoneOffset, isZoneSupported } from '../time/zoneOffset';

const OFFSET_PATTERN = /^(?:utc|gmt)?([+-]?)(\d{1,2})(?:[.,](5|75)|[:.,]?(00|30|45))?$/;

interface IndexEntry {
    zone: ZoneRecord;
    /** The folded names of the zone, each enclosed in "|". */
    text: string;
}

const SEARCH_INDEX = ZONES.map((zone): IndexEntry => {
    const names = [zone.id, zone.cityEn, zone.cityRu, ...zone.aliases, ...zone.keywords.split(', ')];
    return { zone, text: foldSearchText(`|${names.join('|')}|`) };
});

/** Parses "+3", "UTC−5", "GMT+5:30" or "5,5" into milliseconds. */
function parseOffset(query: string): number | null {
    const match = OFFSET_PATTERN.exec(query.toLowerCase().replace(/\s/g, '').replace(/[−–—]/g, '-'));
    if (!match) {
        return null;
    }
    const [, sign, hours, fraction = '0', minutes = '0'] = match;
    return (sign === '-' ? -1 : 1) * (Number(`${hours}.${fraction}`) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

function searchByOffset(offset: number, now: Instant): ZoneRecord[] {
    // A formatter costs milliseconds to construct on Android, so the catalog's offsets narrow the list first.
    return ZONES.filter(
        (zone) =>
            zone.offsetHours.includes(offset / HOUR_MS) &&
            isZoneSupported(zone.id) &&
            getZoneOffset(now, zone.id) === offset,
    );
}

/** A whole name ranks above the start of a name, and that above any other match. */
function searchByName(query: string): ZoneRecord[] {
    const foldedQuery = foldSearchText(query);
    const matchesQuery = createTextMatcher(query);
    const computeRank = ({ text }: IndexEntry) =>
        Number(text.includes(`|${foldedQuery}|`)) + Number(text.includes(`|${foldedQuery}`));
    return SEARCH_INDEX.filter((entry) => matchesQuery(entry.text))
        .sort((first, second) => computeRank(second) - computeRank(first))
        .map((entry) => entry.zone);
}

/** Searches by identifier, city or country in either language, or by the UTC offset in effect at `now`. */
export function searchZones(query: string, now: Instant): readonly ZoneRecord[] {
    const offset = parseOffset(query);
    if (offset !== null) {
        return searchByOffset(offset, now);
    }
    return foldSearchText(query) === '' ? ZONES : searchByName(query);
}
