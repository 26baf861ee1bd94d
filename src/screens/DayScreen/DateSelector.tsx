import { View } from 'react-native';
import AppText from '@/components/AppText/AppText';
import RoundButton from '@/components/RoundButton/RoundButton';
import Touchable from '@/components/Touchable/Touchable';
import { SCHEDULE_DAY_COUNT, type ScheduleDay } from '@/core/schedule';
import { getZoneOffset } from '@/core/time/zoneOffset';
import { formatLongDate } from '@/i18n/dateText';
import { formatZone } from '@/i18n/placeText';
import { useAppState, useLocale } from '@/store/hooks';
import { styles } from './DayScreen.styles';
import { useAnnouncement } from '@/components/useAnnouncement';

interface DateSelectorProps {
    day: ScheduleDay;
    /** 0 is today. */
    dayIndex: number;
    onChange: (dayIndex: number) => void;
}

export default function DateSelector({ day, dayIndex, onChange }: DateSelectorProps) {
    const locale = useLocale();
    const { t, timeZone } = locale;
    const deviceZone = useAppState((state) => state.device.timeZone);
    const differsFromDevice = getZoneOffset(day.solarNoon, timeZone) !== getZoneOffset(day.solarNoon, deviceZone);
    const isToday = dayIndex === 0;
    const relativeDay = [t('date.today'), t('date.tomorrow')][dayIndex] ?? t('date.inDays', { count: dayIndex });
    const dateText = formatLongDate(locale, day.date);
    const label = (
        <>
            <AppText variant='heading' style={styles.centeredText}>
                {dateText}
            </AppText>
            <AppText variant='caption' color='secondary' style={styles.centeredText}>
                {isToday ? relativeDay : `${relativeDay} · `}
                {!isToday && (
                    <AppText variant='caption' color='accentText'>
                        {t('day.backToToday')}
                    </AppText>
                )}
            </AppText>
        </>
    );

    useAnnouncement(dateText);
    return (
        <View style={styles.dateSelector}>
            <View style={styles.dateRow}>
                <RoundButton
                    icon='chevron-back'
                    label={t('day.previous')}
                    disabled={isToday}
                    onPress={() => onChange(dayIndex - 1)}
                />
                {isToday ? (
                    <View accessible style={styles.dateLabel}>
                        {label}
                    </View>
                ) : (
                    <Touchable onPress={() => onChange(0)} style={styles.dateLabel}>
                        {label}
                    </Touchable>
                )}
                <RoundButton
                    icon='chevron-forward'
                    label={t('day.next')}
                    disabled={dayIndex === SCHEDULE_DAY_COUNT - 1}
                    onPress={() => onChange(dayIndex + 1)}
                />
            </View>
            {differsFromDevice && (
                <AppText variant='caption' color='secondary' style={styles.centeredText}>
                    {t('day.zoneNote', { zone: formatZone(locale, timeZone, day.solarNoon) })}
                </AppText>
            )}
        </View>
    );
}
