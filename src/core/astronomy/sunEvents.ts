import type { Coordinates, Instant } from '@/types/model';
import { RADIANS_PER_DEGREE } from '../math';
import { DAY_MS, truncateToSecond } from '../time/instant';
import { computeAltitudeSine } from './earthOrientation';
import type { Ephemeris } from './ephemeris';
import { findCrossing } from './findCrossing';

const HORIZON_ALTITUDE = -0.833;
const SOLAR_PARALLAX = 8.794 / 3600;
const GEOCENTRIC_HORIZON_SINE = Math.sin((HORIZON_ALTITUDE + SOLAR_PARALLAX) * RADIANS_PER_DEGREE);

export interface SunEvents {
    /** The horizon crossing in the 12 hours before `solarNoon`. */
    sunrise: Instant | null;
    solarNoon: Instant;
    /** The horizon crossing in the 12 hours after `solarNoon`. */
    sunset: Instant | null;
    /** True when the Sun is below the horizon at `solarNoon`. */
    isPolarNight: boolean;
}

/** Finds the upper transit nearest to `clockNoon`. The hour angle grows by 360° per day to within 0.04%. */
function findSolarNoon(ephemeris: Ephemeris, longitude: number, clockNoon: Instant): Instant {
    const refineEstimate = (estimate: Instant) => {
        const revolutions = (ephemeris.getSunGreenwichHourAngle(estimate) + longitude) / 360;
        return estimate - (revolutions - Math.round(revolutions)) * DAY_MS;
    };
    return truncateToSecond(refineEstimate(refineEstimate(clockNoon)));
}

/** Finds the sun events of the local date whose clocks show 12:00 at `clockNoon`. */
export function findSunEvents(
    ephemeris: Ephemeris,
    { latitude, longitude }: Coordinates,
    clockNoon: Instant,
): SunEvents {
    const getAltitudeSine = (instant: Instant) =>
        computeAltitudeSine(
            latitude,
            ephemeris.getSunDeclination(instant),
            ephemeris.getSunGreenwichHourAngle(instant) + longitude,
        );
    const solarNoon = findSolarNoon(ephemeris, longitude, clockNoon);
    const isPolarNight = getAltitudeSine(solarNoon) <= GEOCENTRIC_HORIZON_SINE;
    const findHorizonCrossing = (solarMidnight: Instant) =>
        isPolarNight || getAltitudeSine(solarMidnight) >= GEOCENTRIC_HORIZON_SINE
            ? null
            : findCrossing(getAltitudeSine, GEOCENTRIC_HORIZON_SINE, solarNoon, solarMidnight);
    return {
        sunrise: findHorizonCrossing(solarNoon - DAY_MS / 2),
        solarNoon,
        sunset: findHorizonCrossing(solarNoon + DAY_MS / 2),
        isPolarNight,
    };
}
