import zoneRecords from '@/content/timeZones.json';

export interface ZoneRecord {
    /** The current IANA identifier. */
    id: string;
    /** Former or alternative identifiers of the same zone. */
    aliases: string[];
    /** The UTC offsets that the zone uses in a year. For the picker only: times use the operating system's rules. */
    offsetHours: number[];
    cityEn: string;
    cityRu: string;
    /** Further search terms: the country, and well-known cities in the zone. */
    keywords: string;
}

export const ZONES: readonly ZoneRecord[] = zoneRecords;

const zonesByLowerCaseId = new Map(
    ZONES.flatMap((zone) => [zone.id, ...zone.aliases].map((id) => [id.toLowerCase(), zone] as const)),
);

/** Finds a zone by its identifier or an alias, in any letter case. */
export function findZone(timeZone: string): ZoneRecord | undefined {
    return zonesByLowerCaseId.get(timeZone.trim().toLowerCase());
}

/** Maps an alias to the current identifier. An identifier that is not in the catalog is returned unchanged. */
export function normalizeZone(timeZone: string): string {
    return findZone(timeZone)?.id ?? timeZone;
}
