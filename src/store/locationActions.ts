import pTimeout from 'p-timeout';
import { roundCoordinate } from '@/core/places/coordinates';
import {
    applyPositionReading,
    isTravelCheckDue,
    isUnnamedLocation,
    UNNAMED_LOCATION,
    type PositionReading,
} from '@/core/places/travel';
import { resolveZone } from '@/core/places/zoneLookup';
import { MINUTE_MS, SECOND_MS } from '@/core/time/instant';
import type { Services } from '@/services/types';
import type { Place } from '@/types/model';
import { syncAlerts } from './alerts/syncAlerts';
import type { AppStore } from './appStore';
import { activatePlace, addPlace, renamePlace, updatePlace } from './profileActions';
import { isSameObserver } from './scheduleActions';
import { selectActivePlace } from './state';

/** A first GPS fix without a network, as after a flight, can take about this long. */
export const POSITION_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_POSITION_AGE_MS = 15 * MINUTE_MS;

export type LocationFailure = 'denied' | 'unavailable';

function findGpsPlace(store: AppStore): Place | undefined {
    return store.getState().places.find((place) => place.mode === 'gps');
}

/** Reads the position. Only a user request may show a system prompt or dialog. */
export async function readPosition(
    { locator, device, clock }: Services,
    isUserRequest: boolean,
): Promise<PositionReading | LocationFailure> {
    try {
        const permission = await (isUserRequest ? locator.permission.request() : locator.permission.getState());
        if (permission !== 'granted') {
            return 'denied';
        }
        const request = locator.getCurrentPosition({ mayShowDialog: isUserRequest });
        const position = await pTimeout(request, { milliseconds: POSITION_TIMEOUT_MS }).catch(() =>
            pTimeout(locator.getLastKnownPosition(MAX_POSITION_AGE_MS), { milliseconds: POSITION_TIMEOUT_MS }),
        );
        if (!position) {
            return 'unavailable';
        }
        return {
            position: { latitude: roundCoordinate(position.latitude), longitude: roundCoordinate(position.longitude) },
            deviceZone: device.getPreferences().timeZone,
            now: clock.getNow(),
        };
    } catch {
        return 'unavailable';
    }
}

/** Names the `gps` place if it has no name. After a failure it stays unnamed until the next reading. */
async function resolveGpsName(store: AppStore): Promise<void> {
    const place = findGpsPlace(store);
    if (!place || !isUnnamedLocation(place)) {
        return;
    }
    // Android geocoding blocks the native thread that scheduling uses, so the alerts go first.
    await syncAlerts(store);
    const address = await store.services.geocoder.reverse(place.latitude, place.longitude).catch(() => null);
    const currentPlace = findGpsPlace(store);
    if (address && currentPlace && isUnnamedLocation(currentPlace) && isSameObserver(currentPlace, place)) {
        renamePlace(store, currentPlace.id, address.name);
    }
}

function applyReading(store: AppStore, reading: PositionReading, isUserRequest: boolean): void {
    const place = findGpsPlace(store);
    if (place) {
        store.setState({ hasTravelCheckFailed: false });
        updatePlace(store, place.id, applyPositionReading(place, reading, isUserRequest));
        void resolveGpsName(store);
    }
}

/** Moves the `gps` place to `reading` and activates it, or creates it if there is none. */
export function activateGpsPlace(store: AppStore, reading: PositionReading): void {
    const place = findGpsPlace(store);
    if (place) {
        activatePlace(store, place.id);
        applyReading(store, reading, true);
        return;
    }
    const timeZone = resolveZone(reading.position, reading.deviceZone, reading.now);
    store.setState({ hasTravelCheckFailed: false });
    void addPlace(store, {
        ...reading.position,
        name: UNNAMED_LOCATION,
        mode: 'gps',
        timeZone,
        detectedTimeZone: timeZone,
    }).then(() => resolveGpsName(store));
}

/** Handles "Update location now". Returns the failure, if any. */
export async function updateLocation(store: AppStore): Promise<LocationFailure | null> {
    const reading = await readPosition(store.services, true);
    if (typeof reading === 'string') {
        return reading;
    }
    applyReading(store, reading, true);
    return null;
}

/** Runs the daily travel check if it is due. A failure leaves `lastCheckedDate` unchanged, so it is retried. */
export async function checkTravel(store: AppStore): Promise<void> {
    const state = store.getState();
    const place = selectActivePlace(state);
    if (!place || state.isCheckingTravel || !isTravelCheckDue(place, store.services.clock.getNow())) {
        return;
    }
    store.setState({ isCheckingTravel: true });
    const reading = await readPosition(store.services, false);
    store.setState({ isCheckingTravel: false });
    if (findGpsPlace(store)?.lastCheckedDate !== place.lastCheckedDate) {
        // The user updated or deleted the place while the position was being read.
        return;
    }
    if (typeof reading === 'string') {
        store.setState({ hasTravelCheckFailed: true });
    } else {
        applyReading(store, reading, false);
    }
}
