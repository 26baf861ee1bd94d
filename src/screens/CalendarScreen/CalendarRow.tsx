import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '@/components/AppText/AppText';
import Pill from '@/components/Pill/Pill';
import Touchable from '@/components/Touchable/Touchable';
import { listEvents, type CalendarDay } from '@/core/calendar/calendarDay';
import type { ScheduleDay } from '@/core/schedule';
import { getDateParts } from '@/core/time/localDate';
import { capitalizeText, formatTithi } from '@/i18n/calendarText';
import { formatShortWeekday } from '@/i18n/dateText';
import { formatDatedParana, listFastLabels } from '@/i18n/fastText';
import { getTitle, type Locale } from '@/i18n/locale';
import { useAppStore, useLocale } from '@/store/hooks';
import { browseDate } from '@/store/scheduleActions';
import { styles } from './CalendarScreen.styles';

interface CalendarRowProps {
    day: ScheduleDay;
    isToday: boolean;
    /** Whether an ekadashi row also shows its parana, because the next date is not listed. */
    showsNextParana: boolean;
}

function formatCaption(locale: Locale, { tithi, sankranti, undecidedRule }: CalendarDay): string {
    const { t } = locale;
    const parts = [
        capitalizeText(formatTithi(locale, tithi)),
        sankranti && t(`sankranti.${sankranti}`),
        undecidedRule && t(`undecided.${undecidedRule}`),
    ];
    return parts.filter(Boolean).join(' · ');
}

export default memo(function CalendarRow({ day: { date, calendar }, isToday, showsNextParana }: CalendarRowProps) {
    const locale = useLocale();
    const store = useAppStore();
    const navigation = useNavigation();
    const events = calendar ? listEvents(calendar) : [];
    const fastLabels = calendar ? listFastLabels(locale, calendar, date, 'short') : [];

    const openDay = () => {
        browseDate(store, date);
        navigation.navigate('Tabs', { screen: 'Day' });
    };

    return (
        <Touchable onPress={openDay} style={styles.row}>
            <View style={styles.date}>
                <AppText variant='caption' color='secondary'>
                    {capitalizeText(formatShortWeekday(locale, date))}
                </AppText>
                <AppText variant='title' color={isToday ? 'accentText' : 'text'} isNumeric>
                    {getDateParts(date).day}
                </AppText>
            </View>
            <View style={styles.details}>
                {events.map((festival) => (
                    <AppText key={festival.id} variant='strong'>
                        {getTitle(festival, locale.language)}
                    </AppText>
                ))}
                <AppText variant='caption' color='secondary'>
                    {calendar ? formatCaption(locale, calendar) : locale.t('calendar.noSunrise')}
                </AppText>
                {fastLabels.map((label) => (
                    <Pill key={label} label={label} />
                ))}
                {showsNextParana && calendar?.ekadashi && (
                    <Pill label={formatDatedParana(locale, calendar.ekadashi.parana)} />
                )}
            </View>
        </Touchable>
    );
});
