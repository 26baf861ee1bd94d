import type { Settings } from '@/types/model';

export const DEFAULT_SETTINGS: Settings = {
    remindBefore: true,
    remindAt: true,
    festivalEve: true,
    festivalBrahma: true,
    sandhyas: { gayatri: true, savitri: true, sarasvati: true },
    fastingRules: 'full',
    language: 'device',
};
