import { View } from 'react-native';
import AppText from '@/components/AppText/AppText';
import Banner from '@/components/Banner/Banner';
import Icon from '@/components/Icon/Icon';
import Moon from '@/components/Moon/Moon';
import WrapRow from '@/components/WrapRow/WrapRow';
import { getPaksha } from '@/core/calendar/tithi';
import { getBrahmaMuhurta } from '@/core/sandhya';
import type { ScheduleDay } from '@/core/schedule';
import { formatTithi } from '@/i18n/calendarText';
import { formatInterval, formatTimeOnDate } from '@/i18n/dateText';
import { useLocale } from '@/store/hooks';
import { styles } from './DayScreen.styles';

interface SunriseSummaryProps {
    day: ScheduleDay;
    isSouthernHemisphere: boolean;
}

/** The blocks that are counted from sunrise: the Gaurabda date and Brahma-muhurta, or the reason for their absence. */
export default function SunriseSummary({ day, isSouthernHemisphere }: SunriseSummaryProps) {
    const locale = useLocale();
    const { t } = locale;
    const { calendar, date } = day;
    const brahmaMuhurta = getBrahmaMuhurta(day);

    if (!calendar || !brahmaMuhurta) {
        const condition = day.isPolarNight ? 'polarNight' : 'polarDay';
        return <Banner variant='quiet' title={t(`day.${condition}`)} lines={[t(`day.${condition}Reason`)]} />;
    }
    return (
        <>
            <View style={styles.summaryRow}>
                <Moon elongation={calendar.moonElongation} isSouthernHemisphere={isSouthernHemisphere} />
                <View accessible style={styles.rowContent}>
                    <AppText variant='strong'>
                        {t('day.gaurabdaDate', { month: t(`month.${calendar.month}`), year: calendar.year })}
                    </AppText>
                    <AppText variant='caption' color='secondary'>
                        {t('day.tithiUntil', {
                            paksha: t(`paksha.${getPaksha(calendar.tithi)}`),
                            tithi: formatTithi(locale, calendar.tithi),
                            time: formatTimeOnDate(locale, calendar.tithiEnd, date),
                        })}
                    </AppText>
                    {calendar.sankranti && (
                        <AppText variant='caption' color='secondary'>
                            {t(`sankranti.${calendar.sankranti}`)}
                        </AppText>
                    )}
                </View>
            </View>
            <View style={styles.brahmaRow}>
                <Icon name='moon-outline' />
                <WrapRow accessible style={styles.rowContent}>
                    <AppText>{t('day.brahmaMuhurta')}</AppText>
                    <AppText variant='strong' isNumeric>
                        {formatInterval(locale, brahmaMuhurta, date)}
                    </AppText>
                </WrapRow>
            </View>
        </>
    );
}
