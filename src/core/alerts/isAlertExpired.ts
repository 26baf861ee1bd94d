import type { AlertType, Instant } from '@/types/model';
import { HOUR_MS } from '../time/instant';
import type { PlannedAlert } from './planAlerts';

/** Long enough to outlast the sandhya window, or the parana window that a festival alert names. */
const LIFETIME_HOURS: Record<AlertType, number> = {
    sandhyaBefore: 1,
    sandhyaAt: 1,
    festivalEve: 60,
    festivalBrahma: 42,
};

export function isAlertExpired({ fireAt, type }: PlannedAlert, now: Instant): boolean {
    return now - fireAt > LIFETIME_HOURS[type] * HOUR_MS;
}
