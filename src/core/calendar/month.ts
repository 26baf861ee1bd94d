import type { Ephemeris } from '../astronomy/ephemeris';
import { findCrossing } from '../astronomy/findCrossing';
import { wrapValue } from '../math';
import { memoizeByIndex } from '../memoize';
import { DAY_MS } from '../time/instant';
import { DEGREES_PER_SIGN, getSignIndex } from './sankranti';
import { getPaksha, getTithi, TITHIS_PER_LUNATION } from './tithi';

export const MONTHS = [
    'vishnu',
    'madhusudana',
    'trivikrama',
    'vamana',
    'shridhara',
    'hrishikesha',
    'padmanabha',
    'damodara',
    'keshava',
    'narayana',
    'madhava',
    'govinda',
] as const;
export const EXTRA_MONTH = 'purushottama';
export type Month = (typeof MONTHS)[number] | typeof EXTRA_MONTH;

export interface MonthAndYear {
    month: Month;
    /** Gaurabda year. */
    year: number;
}

interface NewMoon {
    signIndex: number;
    degreesIntoSign: number;
}

/** Mean new moon of lunation 0, and the mean synodic month (Meeus, formula 49.1). */
const FIRST_MEAN_NEW_MOON = Date.UTC(2000, 0, 6, 14, 20);
const SYNODIC_MONTH_MS = 29.530588861 * DAY_MS;

/** The Gaurabda year that contains sign index 0. */
const YEAR_OF_FIRST_SIGN = 513;

/**
 * Near perihelion the Sun gains less than this on the new moons in total. From a skipped sign until the next repeated
 * one, every new moon therefore lies within this distance of the start of its sign.
 */
const MAX_DEGREES_AFTER_SKIPPED_SIGN = 2;

function findNewMoon(ephemeris: Ephemeris, lunation: number): NewMoon {
    const meanInstant = FIRST_MEAN_NEW_MOON + lunation * SYNODIC_MONTH_MS;
    const instant = findCrossing(ephemeris.getElongation, lunation * 360, meanInstant - DAY_MS, meanInstant + DAY_MS);
    return {
        signIndex: getSignIndex(ephemeris, instant),
        degreesIntoSign: wrapValue(ephemeris.getSiderealSunLongitude(instant), DEGREES_PER_SIGN),
    };
}

/** True from the new moon that skipped a sign (kshaya masa) up to, and excluding, the one that repeats a sign. */
function followsLostMonth(getNewMoon: (lunation: number) => NewMoon, lunation: number): boolean {
    const newMoon = getNewMoon(lunation);
    if (newMoon.degreesIntoSign > MAX_DEGREES_AFTER_SKIPPED_SIGN) {
        return false;
    }
    const signStep = newMoon.signIndex - getNewMoon(lunation - 1).signIndex;
    return signStep === 1 ? followsLostMonth(getNewMoon, lunation - 1) : signStep === 2;
}

/** Creates the function that names the purnimanta month and the Gaurabda year of a tithi index. */
export function createMonthResolver(ephemeris: Ephemeris): (tithiIndex: number) => MonthAndYear {
    const getNewMoon = memoizeByIndex((lunation) => findNewMoon(ephemeris, lunation));
    const getCountedSign = memoizeByIndex(
        (lunation) => getNewMoon(lunation).signIndex - (followsLostMonth(getNewMoon, lunation) ? 1 : 0),
    );
    return (tithiIndex) => {
        const lunation = Math.floor(tithiIndex / TITHIS_PER_LUNATION);
        const earlierSign = getCountedSign(lunation);
        const laterSign = getCountedSign(lunation + 1);
        // Mina, the last sign, names Vishnu, the first month.
        const monthIndex = (getPaksha(getTithi(tithiIndex)) === 'gaura' ? earlierSign : laterSign) + 1;
        return {
            month: earlierSign === laterSign ? EXTRA_MONTH : MONTHS[wrapValue(monthIndex, MONTHS.length)]!,
            year: YEAR_OF_FIRST_SIGN + Math.floor(monthIndex / MONTHS.length),
        };
    };
}
