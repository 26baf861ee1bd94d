import { buildCurrentSchedule } from '@/core/schedule';
import { getLocalDate } from '@/core/time/zonedTime';
import type { Services } from '@/services/types';
import { PROFILE_KEY } from '../persistence/profile';
import { parseProfile } from '../persistence/profileFormat';
import { selectActivePlace } from '../state';
import { applyAlertPlan } from './deviceQueue';
import { runWithQueueLock } from './runWithQueueLock';

/** The background task. It only adds and replaces alerts, never writes the profile, and reads no location. */
export function extendAlertQueue(services: Services): Promise<void> {
    return runWithQueueLock(async () => {
        const parsed = parseProfile(await services.storage.getItem(PROFILE_KEY));
        if (parsed.status !== 'valid') {
            return;
        }
        const place = selectActivePlace(parsed.profile);
        if (!place || (await services.alertScheduler.permission.getState()) !== 'granted') {
            return;
        }
        const { settings } = parsed.profile;
        const today = getLocalDate(services.clock.getNow(), place.timeZone);
        const schedule = buildCurrentSchedule(place, today, settings.fastingRules);
        await applyAlertPlan(services, schedule, settings, { cancelsObsolete: false, trustsPendingList: true });
    });
}
