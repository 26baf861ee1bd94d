import { compareReferenceFile, listReferenceFiles } from './lib/calendarComparison';
import { compareSunEvents, compareTithiStarts } from './lib/skyComparison';

function printErrors(label: string, comparisons: { errorSeconds: number }[]): void {
    const errors = comparisons.map((comparison) => comparison.errorSeconds).filter(Number.isFinite);
    const wrongCount = comparisons.length - errors.length;
    console.log(
        `${label}: ${comparisons.length} compared, maximum error ${Math.max(...errors)} s, ` +
            `${wrongCount} wrongly present or missing`,
    );
}

const sunEvents = compareSunEvents();
const lowLatitudeEvents = sunEvents.filter((event) => Math.abs(event.latitude) <= 60);
const highLatitudeEvents = sunEvents.filter((event) => Math.abs(event.latitude) > 60);
printErrors('Sun events up to 60°', lowLatitudeEvents);
printErrors('Sun events above 60°', highLatitudeEvents);
printErrors('Tithi starts', compareTithiStarts());

const days = listReferenceFiles().flatMap(compareReferenceFile);
const mismatchedDays = days.filter((day) => day.mismatchedFields.length > 0);
const borderlineDays = days.filter((day) => day.isBorderline);
const mismatchedBorderlineDays = days.filter((day) => day.mismatchedBorderlineFields.length > 0);
const fastDays = days.filter((day) => day.isEkadashiFast);
const movedFastDays = fastDays.filter((day) => day.mismatchedBorderlineFields.includes('ekadashi'));

console.log(`Calendar days: ${days.length} compared, ${mismatchedDays.length} differ outside borderline fields`);
console.log(`Parana: maximum error ${Math.max(...days.map((day) => day.paranaErrorSeconds))} s`);
console.log(`Borderline days: ${borderlineDays.length}, of which ${mismatchedBorderlineDays.length} differ`);
console.log(`Ekadashi fasts: ${fastDays.length}, of which ${movedFastDays.length} borderline fall on another date`);
for (const day of [...mismatchedDays, ...movedFastDays]) {
    console.log(`  ${day.label}: ${[...day.mismatchedFields, ...day.mismatchedBorderlineFields].join(', ')}`);
}
