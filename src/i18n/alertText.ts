import type { AlertFormatter, AlertText, FestivalTrigger, SandhyaTrigger } from '@/core/alerts/planAlerts';
import { listEvents } from '@/core/calendar/calendarDay';
import { WINDOW_RADIUS_MINUTES } from '@/core/sandhya';
import { getLocalDate } from '@/core/time/zonedTime';
import { formatLongDate, formatTime } from './dateText';
import { formatAlsoKeptFor, formatDatedParana } from './fastText';
import { getTitle, joinTitles, type Locale } from './locale';

function formatSandhyaAlert(locale: Locale, { type, window }: SandhyaTrigger): AlertText {
    const { t } = locale;
    const titleValues = { sandhya: t(`sandhya.${window.sandhya}`), minutes: WINDOW_RADIUS_MINUTES };
    return {
        title: t(type === 'sandhyaBefore' ? 'alert.beforeTitle' : 'alert.atTitle', titleValues),
        body: t('alert.sandhyaBody', {
            sunEvent: t(`sunEvent.${window.sandhya}`),
            time: formatTime(locale, window.instant),
            window: `${formatTime(locale, window.start)}–${formatTime(locale, window.end)}`,
        }),
    };
}

/** The body starts with the fast and the parana window, because a collapsed notification shows only its start. */
function formatFestivalAlert(locale: Locale, { fireAt, date, calendar }: FestivalTrigger): AlertText {
    const { t, language } = locale;
    const { ekadashi, parana, fastType } = calendar;
    const [mainEvent, ...otherEvents] = listEvents(calendar);
    // At high latitudes Brahma-muhurta also can begin on the previous date.
    const relativeDay = t(getLocalDate(fireAt, locale.timeZone) < date ? 'date.tomorrow' : 'date.today');
    const sentences = [
        parana && formatDatedParana(locale, parana),
        fastType === 'none' ? null : t(`fastType.${fastType}`),
        ekadashi && formatDatedParana(locale, ekadashi.parana),
        ekadashi && formatAlsoKeptFor(locale, ekadashi),
        calendar.fastKeptDayBefore.length > 0 ? t('alert.fastKeptWithEkadashi') : null,
        otherEvents.length > 0 ? t('alert.also', { festivals: joinTitles(otherEvents, language) }) : null,
    ].filter((sentence) => sentence !== null);
    return {
        title: `${relativeDay}: ${mainEvent ? getTitle(mainEvent, language) : t('alert.paranaTitle')}`,
        body: `${sentences.join('. ') || formatLongDate(locale, date)}.`,
    };
}

export function createAlertFormatter(locale: Locale): AlertFormatter {
    const openAppRequest = locale.t('alert.openApp');
    return (trigger, isFinal) => {
        // The request leads a sandhya alert, whose title already has the essentials, but never displaces a fast.
        if ('window' in trigger) {
            const { title, body } = formatSandhyaAlert(locale, trigger);
            return { title, body: isFinal ? `${openAppRequest} ${body}` : body };
        }
        const { title, body } = formatFestivalAlert(locale, trigger);
        return { title, body: isFinal ? `${body} ${openAppRequest}` : body };
    };
}
