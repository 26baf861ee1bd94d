import festivalRecords from '@/content/festivals.json';
import type { Festival } from '@/types/model';
import type { Month } from './month';
import type { Sign } from './sankranti';

export type FestivalRule =
    | { type: 'tithi' | 'ekadashi'; month: Month; tithi: number }
    | { type: 'relative'; festivalId: string; dayOffset: number }
    | { type: 'sankranti'; sign: Sign; dayOffset: number }
    | { type: 'special' };

/** In display order: of two events on one day, the earlier in this array is listed first. */
export const FESTIVALS = festivalRecords as readonly Festival[];

/**
 * Parses `tithi:<month>:<1-30>`, `ekadashi:<month>:<11|26>`, `relative:<festival id>:<days>`,
 * `sankranti:<sign>:<days>` or `special`.
 */
export function parseFestivalRule(rule: string): FestivalRule {
    const [type, anchor = '', value] = rule.split(':');
    switch (type) {
        case 'tithi':
        case 'ekadashi':
            return { type, month: anchor as Month, tithi: Number(value) };
        case 'relative':
            return { type, festivalId: anchor, dayOffset: Number(value) };
        case 'sankranti':
            return { type, sign: anchor as Sign, dayOffset: Number(value) };
        case 'special':
            return { type };
        default:
            throw new Error(`Unknown type in festival rule "${rule}"`);
    }
}

export interface OffsetFestival {
    festival: Festival;
    dayOffset: number;
}

const festivalsByRule: Record<string, Festival[]> = {};
const festivalsByAnchor: Record<string, OffsetFestival[]> = {};

for (const festival of FESTIVALS) {
    const rule = parseFestivalRule(festival.rule);
    if (rule.type === 'relative' || rule.type === 'sankranti') {
        const anchor = rule.type === 'relative' ? rule.festivalId : rule.sign;
        (festivalsByAnchor[anchor] ??= []).push({ festival, dayOffset: rule.dayOffset });
    } else {
        (festivalsByRule[festival.rule] ??= []).push(festival);
    }
}

export const SPECIAL_FESTIVALS: readonly Festival[] = festivalsByRule.special ?? [];

export function listTithiFestivals(month: Month, tithi: number): readonly Festival[] {
    return festivalsByRule[`tithi:${month}:${tithi}`] ?? [];
}

/** Lists the festivals counted in days from `anchor`, which is a festival id or the sign of a sankranti. */
export function listOffsetFestivals(anchor: string): readonly OffsetFestival[] {
    return festivalsByAnchor[anchor] ?? [];
}

/** Returns the ekadashi of `month` whose `tithi` is 11 or 26. */
export function getEkadashiFestival(month: Month, tithi: number): Festival {
    const festival = festivalsByRule[`ekadashi:${month}:${tithi}`]?.[0];
    if (!festival) {
        throw new Error(`No ekadashi in the catalog for month=${month}, tithi=${tithi}`);
    }
    return festival;
}
