import * as fc from 'fast-check';
import { listZoneCandidates } from '@/core/places/zoneLookup';

export const SEEDED = { seed: 1486, numRuns: 60 };

export const anyInstant = fc.noBias(fc.integer({ min: Date.UTC(2015, 0, 1), max: Date.UTC(2060, 0, 1) }));
export const anyDate = anyInstant.map((instant) => new Date(instant).toISOString().slice(0, 10));

export function createDegreesArbitrary(limit) {
    return fc.noBias(fc.integer({ min: -limit * 1e6, max: limit * 1e6 })).map((microdegrees) => microdegrees / 1e6);
}

export function createObserverArbitrary(maxLatitude) {
    return fc
        .record({ latitude: createDegreesArbitrary(maxLatitude), longitude: createDegreesArbitrary(180) })
        .map((coordinates) => ({ ...coordinates, timeZone: listZoneCandidates(coordinates, Date.UTC(2027, 0, 1))[0] }));
}
