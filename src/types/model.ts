/** Milliseconds since 1970-01-01T00:00:00Z. */
export type Instant = number;

/** A calendar date as YYYY-MM-DD. String order is date order. */
export type LocalDate = string;

export type Language = 'ru' | 'en';

export const SANDHYAS = ['gayatri', 'savitri', 'sarasvati'] as const;
export type Sandhya = (typeof SANDHYAS)[number];

/** Ordered from the shortest fast to the longest. `full` is the ekadashi fast. */
export const FAST_TYPES = [
    'none',
    'untilNoon',
    'untilSunset',
    'untilDusk',
    'untilMoonrise',
    'untilMidnight',
    'full',
] as const;
export type FastType = (typeof FAST_TYPES)[number];

export type FastingRules = 'full' | 'simple';

export interface Coordinates {
    /** Degrees, north positive. */
    latitude: number;
    /** Degrees, east positive. */
    longitude: number;
}

export interface Observer extends Coordinates {
    /** IANA time zone identifier. */
    timeZone: string;
}

export interface Place extends Observer {
    id: string;
    name: string;
    mode: 'city' | 'gps' | 'manual';
    active: boolean;
    createdAt: string;
    lastCheckedDate: LocalDate;
    /** `gps` mode only: the zone resolved from the position. It differs from `timeZone` after a user correction. */
    detectedTimeZone?: string;
}

export interface Settings {
    remindBefore: boolean;
    remindAt: boolean;
    festivalEve: boolean;
    festivalBrahma: boolean;
    sandhyas: Record<Sandhya, boolean>;
    fastingRules: FastingRules;
    language: Language | 'device';
}

export interface Titled {
    titleRu: string;
    titleEn: string;
}

export interface Festival extends Titled {
    id: string;
    kind: 'ekadashi' | 'festival' | 'appearance' | 'disappearance';
    /** See `parseFestivalRule` for the syntax. */
    rule: string;
    articleId: string;
    defaultFast: FastType;
    /** The life of the person whom a festival with its own article commemorates. */
    personArticleId?: string;
}

export const ARTICLE_CATEGORIES = ['ekadashi', 'festival', 'acharya'] as const;
export type ArticleCategory = (typeof ARTICLE_CATEGORIES)[number];

export interface ArticleSummary extends Titled {
    id: string;
    category: ArticleCategory;
}

export interface Article extends ArticleSummary {
    bodyRu: string;
    bodyEn: string;
}

export type AlertType = 'sandhyaBefore' | 'sandhyaAt' | 'festivalEve' | 'festivalBrahma';
