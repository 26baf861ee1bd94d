import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import ListRow from '@/components/ListRow/ListRow';
import { hasFast, listEvents, type CalendarDay } from '@/core/calendar/calendarDay';
import { getTitle } from '@/i18n/locale';
import { useLocale } from '@/store/hooks';
import type { Festival } from '@/types/model';
import { styles } from './DayScreen.styles';

interface FestivalListProps {
    calendar: CalendarDay;
}

export default function FestivalList({ calendar }: FestivalListProps) {
    const { t, language } = useLocale();
    const navigation = useNavigation();
    const events = listEvents(calendar);

    const getFastNote = (festival: Festival) => {
        if (calendar.fastKeptDayBefore.includes(festival)) {
            return t('fast.keptDayBefore');
        }
        return calendar.ekadashi && festival.kind !== 'ekadashi' && hasFast(festival)
            ? t('fast.feastNextDay')
            : undefined;
    };

    return (
        events.length > 0 && (
            <View style={styles.festivals}>
                {events.map((festival) => (
                    <ListRow
                        key={festival.id}
                        icon='flower-outline'
                        title={getTitle(festival, language)}
                        subtitle={getFastNote(festival)}
                        onPress={() => navigation.navigate('Article', { articleId: festival.articleId })}
                    />
                ))}
            </View>
        )
    );
}
