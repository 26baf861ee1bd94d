import { View } from 'react-native';
import type { SandhyaWindow } from '@/core/sandhya';
import { getLocalDate } from '@/core/time/zonedTime';
import { formatInterval, formatShortDate, formatTimeParts } from '@/i18n/dateText';
import { useLocale } from '@/store/hooks';
import type { LocalDate } from '@/types/model';
import AppText from '../AppText/AppText';
import { styles } from './SandhyaCard.styles';

interface SandhyaTimesProps {
    window: SandhyaWindow;
    /** The date shown on screen. A time on another date is labelled. */
    date: LocalDate;
}

export default function SandhyaTimes({ window, date }: SandhyaTimesProps) {
    const locale = useLocale();
    const { hoursAndMinutes, seconds, dayPeriod } = formatTimeParts(locale, window.instant);
    const eventDate = getLocalDate(window.instant, locale.timeZone);
    return (
        <View style={styles.times}>
            {eventDate !== date && (
                <AppText variant='caption' color='accentText'>
                    {formatShortDate(locale, eventDate)}
                </AppText>
            )}
            <AppText variant='display' isNumeric style={styles.timeText}>
                {hoursAndMinutes}
                <AppText variant='display' color='secondary' isNumeric style={styles.seconds}>
                    {seconds + dayPeriod}
                </AppText>
            </AppText>
            <AppText variant='caption' color='secondary' isNumeric style={styles.timeText}>
                {formatInterval(locale, window, date)}
            </AppText>
        </View>
    );
}
