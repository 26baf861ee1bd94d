import Banner from '@/components/Banner/Banner';
import { hasFast, type CalendarDay } from '@/core/calendar/calendarDay';
import { EKADASHI, getPakshaTithi } from '@/core/calendar/tithi';
import { explainFastDay, explainParana, formatAlsoKeptFor, formatParana } from '@/i18n/fastText';
import { joinTitles } from '@/i18n/locale';
import { useLocale } from '@/store/hooks';
import type { LocalDate } from '@/types/model';

interface FastBannersProps {
    calendar: CalendarDay;
    date: LocalDate;
    isToday: boolean;
}

export default function FastBanners({ calendar, date, isToday }: FastBannersProps) {
    const locale = useLocale();
    const { t, language } = locale;
    const { parana, ekadashi, fastType, festivals, tithi, undecidedRule } = calendar;
    const isFastPostponed = getPakshaTithi(tithi) === EKADASHI && !ekadashi && undecidedRule !== 'ekadashi';

    return (
        <>
            {parana && (
                <Banner
                    title={formatParana(locale, parana, date, 'long')}
                    lines={explainParana(locale, parana, tithi)}
                />
            )}
            {ekadashi && (
                <Banner
                    title={t(isToday ? 'fast.today' : 'fast.onDate')}
                    lines={[
                        formatAlsoKeptFor(locale, ekadashi) ?? t('fast.grainsAndBeans'),
                        explainFastDay(locale, ekadashi),
                        ekadashi.parana ? null : t('parana.unknown'),
                    ]}
                />
            )}
            {fastType !== 'none' && fastType !== 'full' && (
                <Banner title={t(`fastType.${fastType}`)} lines={[joinTitles(festivals.filter(hasFast), language)]} />
            )}
            {isFastPostponed && (
                <Banner variant='quiet' title={t('fast.notOnThisDay')} lines={[t('fast.notOnThisDayReason')]} />
            )}
            {undecidedRule && (
                <Banner variant='quiet' title={t('undecided.title')} lines={[t(`undecided.${undecidedRule}`)]} />
            )}
        </>
    );
}
