import AppText from '@/components/AppText/AppText';
import WrapRow from '@/components/WrapRow/WrapRow';
import type { ScheduleDay } from '@/core/schedule';
import { formatDayAndMonth } from '@/i18n/dateText';
import { listFastLabels } from '@/i18n/fastText';
import { getTitle } from '@/i18n/locale';
import { useLocale } from '@/store/hooks';
import { styles } from './DayScreen.styles';

interface NextDayStripProps {
    /** The day after the one on screen. */
    day: ScheduleDay;
    isTomorrow: boolean;
}

/** The next day's fast or parana. Renders nothing if it has neither. */
export default function NextDayStrip({ day: { calendar, date }, isTomorrow }: NextDayStripProps) {
    const locale = useLocale();
    const labels = calendar ? listFastLabels(locale, calendar, date, 'long') : [];
    if (labels.length === 0) {
        return null;
    }
    const ekadashiTitles = calendar?.ekadashi ? [getTitle(calendar.ekadashi.festival, locale.language)] : [];
    return (
        <WrapRow accessible style={styles.strip}>
            <AppText color='secondary'>
                {isTomorrow ? locale.t('date.tomorrow') : formatDayAndMonth(locale, date)}
            </AppText>
            <AppText>{[...ekadashiTitles, ...labels].join(' · ')}</AppText>
        </WrapRow>
    );
}
