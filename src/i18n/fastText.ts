import type { CalendarDay, EkadashiFast } from '@/core/calendar/calendarDay';
import { roundParanaInward, type Parana } from '@/core/calendar/parana';
import { getLocalDate } from '@/core/time/zonedTime';
import type { LocalDate } from '@/types/model';
import { formatTithi } from './calendarText';
import { formatShortDate, formatTimeOnDate } from './dateText';
import { joinTitles, type Locale } from './locale';

type TextLength = 'long' | 'short';

function formatParanaTimes(locale: Locale, parana: Parana, date: LocalDate) {
    const { start, end, hasSeconds } = roundParanaInward(parana);
    return {
        start: formatTimeOnDate(locale, start, date, hasSeconds),
        end: end === null ? null : formatTimeOnDate(locale, end, date, hasSeconds),
    };
}

/** Formats the window for display on its own `date`: "Break fast between 07:49–11:05". */
export function formatParana(locale: Locale, parana: Parana, date: LocalDate, length: TextLength): string {
    return locale.t(parana.end ? `parana.${length}` : 'parana.after', formatParanaTimes(locale, parana, date));
}

/** Formats the window with its date: "Break fast Thu 18 Feb, 07:49–11:05". */
export function formatDatedParana(locale: Locale, parana: Parana | null): string {
    if (!parana) {
        return locale.t('parana.unknown');
    }
    const date = getLocalDate(roundParanaInward(parana).start, locale.timeZone);
    const values = { date: formatShortDate(locale, date), ...formatParanaTimes(locale, parana, date) };
    return locale.t(parana.end ? 'parana.dated' : 'parana.datedAfter', values);
}

/** Lists the parana and the fast of a date, in the order in which they occur. */
export function listFastLabels(locale: Locale, calendar: CalendarDay, date: LocalDate, length: TextLength): string[] {
    const { parana, fastType } = calendar;
    const paranaLabel = parana && formatParana(locale, parana, date, length);
    const fastLabel = fastType === 'none' ? null : locale.t(`fastType.${fastType}`);
    return [paranaLabel, fastLabel].filter((label) => label !== null);
}

export function formatAlsoKeptFor({ t, language }: Locale, { alsoKeptFor }: EkadashiFast): string | null {
    return alsoKeptFor.length > 0 ? t('fast.alsoKeptFor', { festivals: joinTitles(alsoKeptFor, language) }) : null;
}

/** Explains why the fast is on its day. Returns null for a pure ekadashi that has not moved. */
export function explainFastDay({ t }: Locale, { reason, isSecondDayOfTithi }: EkadashiFast): string | null {
    if (reason === 'pure') {
        return isSecondDayOfTithi ? t('fastReason.secondDay') : null;
    }
    return t(`fastReason.${reason}`);
}

/** Names the bounds of the window, then explains a late start, an early end or a missing end. */
export function explainParana(locale: Locale, { start, end }: Parana, tithi: number): string[] {
    const { t } = locale;
    const from = t(`parana.from.${start.reason}`);
    const lines = [end ? `${from} ${t(`parana.until.${end.reason}`, { tithi: formatTithi(locale, tithi) })}` : from];
    if (start.reason !== 'sunrise') {
        lines.push(t(`parana.opensLate.${start.reason}`));
    }
    if (end?.reason !== 'third-of-daylight') {
        lines.push(t(end ? 'parana.closesEarly' : 'parana.neverCloses'));
    }
    return lines;
}
