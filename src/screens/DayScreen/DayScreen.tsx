import { useNavigation } from '@react-navigation/native';
import AlertNotice from '@/components/AlertNotice/AlertNotice';
import AppText from '@/components/AppText/AppText';
import Banner from '@/components/Banner/Banner';
import Icon from '@/components/Icon/Icon';
import Screen from '@/components/Screen/Screen';
import ScrollBody from '@/components/ScrollBody/ScrollBody';
import StorageNotice from '@/components/StorageNotice/StorageNotice';
import SwipePager from '@/components/SwipePager/SwipePager';
import Touchable from '@/components/Touchable/Touchable';
import UpdateLocationButton from '@/components/UpdateLocationButton/UpdateLocationButton';
import { formatPlaceName } from '@/i18n/placeText';
import { useActivePlace, useAppState, useAppStore, useLocale, useSchedule } from '@/store/hooks';
import { browseDate } from '@/store/scheduleActions';
import DateSelector from './DateSelector';
import { styles } from './DayScreen.styles';
import FastBanners from './FastBanners';
import FestivalList from './FestivalList';
import NextDayStrip from './NextDayStrip';
import SandhyaList from './SandhyaList';
import SunriseSummary from './SunriseSummary';

export default function DayScreen() {
    const locale = useLocale();
    const navigation = useNavigation();
    const store = useAppStore();
    const place = useActivePlace();
    const { days, dayAfterLast } = useSchedule();
    const browsedDate = useAppState((state) => state.browsedDate);
    const hasTravelCheckFailed = useAppState((state) => state.hasTravelCheckFailed);
    const day = days.find(({ date }) => date === browsedDate) ?? days[0]!;
    const dayIndex = days.indexOf(day);
    const isToday = dayIndex === 0;
    const placeName = formatPlaceName(locale, place);
    const showDay = (index: number) => browseDate(store, days[index]?.date ?? null);

    return (
        <Screen hasTabBar>
            <ScrollBody contentContainerStyle={styles.content}>
                <Touchable
                    aria-label={locale.t('day.changePlace', { place: placeName })}
                    onPress={() => navigation.navigate('Places')}
                    style={styles.placeButton}>
                    <AppText variant='title'>{placeName}</AppText>
                    <Icon name='chevron-down' size={18} color='accentText' />
                </Touchable>
                <DateSelector day={day} dayIndex={dayIndex} onChange={showDay} />
                <SwipePager pageIndex={dayIndex} pageCount={days.length} onChange={showDay}>
                    <StorageNotice />
                    <AlertNotice />
                    {hasTravelCheckFailed && place.mode === 'gps' && (
                        <Banner variant='quiet' lines={[locale.t('location.checkFailed')]}>
                            <UpdateLocationButton variant='secondary' />
                        </Banner>
                    )}
                    <SunriseSummary day={day} isSouthernHemisphere={place.latitude < 0} />
                    <SandhyaList day={day} />
                    {day.calendar && <FestivalList calendar={day.calendar} />}
                    {day.calendar && <FastBanners calendar={day.calendar} date={day.date} isToday={isToday} />}
                    <NextDayStrip day={days[dayIndex + 1] ?? dayAfterLast} isTomorrow={isToday} />
                </SwipePager>
            </ScrollBody>
        </Screen>
    );
}
