import type { Instant } from '@/types/model';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Interval {
    start: Instant;
    end: Instant;
}

export function truncateToSecond(instant: Instant): Instant {
    return Math.floor(instant / SECOND_MS) * SECOND_MS;
}

/** Formats `instant` as ISO 8601 in UTC, without milliseconds. */
export function formatIsoInstant(instant: Instant): string;
export function formatIsoInstant(instant: Instant | null | undefined): string | null;
export function formatIsoInstant(instant: Instant | null | undefined): string | null {
    return typeof instant === 'number' ? `${new Date(instant).toISOString().slice(0, 19)}Z` : null;
}
