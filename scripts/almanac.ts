import { planAlerts } from '@/core/alerts/planAlerts';
import { listEvents } from '@/core/calendar/calendarDay';
import { DEFAULT_SETTINGS } from '@/core/defaultSettings';
import { buildCurrentSchedule, buildSchedule, type ScheduleDay } from '@/core/schedule';
import { formatIsoInstant } from '@/core/time/instant';
import { getLocalDate } from '@/core/time/zonedTime';
import { createAlertFormatter } from '@/i18n/alertText';
import { formatTithi } from '@/i18n/calendarText';
import { formatTime, formatTimeOnDate } from '@/i18n/dateText';
import { listFastLabels } from '@/i18n/fastText';
import { createLocale, type Locale } from '@/i18n/locale';
import { formatCoordinates } from '@/i18n/placeText';
import { parseAlmanacOptions, type AlmanacOptions } from './lib/almanacOptions';
import { convertToReferenceDay } from './lib/referenceFormat';

function formatTable(locale: Locale, { observer }: AlmanacOptions, header: string[], rows: string[][]): string {
    const table = [header, ...rows];
    const widths = header.map((_, column) => table.reduce((width, row) => Math.max(width, row[column]!.length), 0));
    const formatRow = (row: string[]) => row.map((cell, column) => cell.padEnd(widths[column]!)).join('  ');
    const caption = `${formatCoordinates(locale, observer)}, ${observer.timeZone}`;
    return [caption, ...table.map((row) => formatRow(row).trimEnd())].join('\n');
}

function formatDayCells(locale: Locale, { date, sunrise, solarNoon, sunset, calendar }: ScheduleDay): string[] {
    const times = [sunrise, solarNoon, sunset].map((instant) =>
        instant === null ? '-' : formatTimeOnDate(locale, instant, date, true),
    );
    if (!calendar) {
        return [date, ...times, '-', '-', '-', locale.t('calendar.noSunrise')];
    }
    const notes = [
        ...listEvents(calendar).map((festival) => festival.titleEn),
        ...listFastLabels(locale, calendar, date, 'short'),
        ...(calendar.undecidedRule ? [locale.t(`undecided.${calendar.undecidedRule}`)] : []),
    ];
    return [
        date,
        ...times,
        `${locale.t(`month.${calendar.month}`)} ${calendar.year}`,
        `${calendar.tithi} ${formatTithi(locale, calendar.tithi)}`,
        formatTimeOnDate(locale, calendar.tithiEnd, date),
        notes.join('; '),
    ];
}

function formatDays(locale: Locale, options: AlmanacOptions): string {
    const days = buildSchedule(options.observer, options.firstDate, options.dayCount);
    if (options.printsJson) {
        return JSON.stringify({ place: describePlace(locale, options), days: days.map(convertToReferenceDay) });
    }
    const header = ['Date', 'Sunrise', 'Noon', 'Sunset', 'Month', 'Tithi', 'Until', 'Events'];
    const rows = days.map((day) => formatDayCells(locale, day));
    return formatTable(locale, options, header, rows);
}

function formatAlerts(locale: Locale, options: AlmanacOptions): string {
    const { observer, now } = options;
    const schedule = buildCurrentSchedule(
        observer,
        getLocalDate(now, observer.timeZone),
        DEFAULT_SETTINGS.fastingRules,
    );
    const plan = planAlerts(schedule, DEFAULT_SETTINGS, createAlertFormatter(locale), now);
    if (options.printsJson) {
        const alerts = plan.map((alert) => ({ ...alert, fireAt: formatIsoInstant(alert.fireAt) }));
        return JSON.stringify({ place: describePlace(locale, options), alerts });
    }
    const rows = plan.map(({ fireAt, title, body }) => [
        getLocalDate(fireAt, observer.timeZone),
        formatTime(locale, fireAt, true),
        `${title}. ${body}`,
    ]);
    return formatTable(locale, options, ['Date', 'Time', 'Alert'], rows);
}

function describePlace(locale: Locale, { observer }: AlmanacOptions) {
    return { name: formatCoordinates(locale, observer), ...observer };
}

try {
    const options = parseAlmanacOptions(process.argv.slice(2));
    const locale = createLocale({ language: 'en', uses24HourClock: true, timeZone: options.observer.timeZone });
    console.log(options.printsAlerts ? formatAlerts(locale, options) : formatDays(locale, options));
} catch (error) {
    console.error((error as Error).message.replace(/\s+/g, ' '));
    process.exitCode = 1;
}
