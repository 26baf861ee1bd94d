import { View } from 'react-native';
import { WINDOW_RADIUS_MINUTES, type SandhyaWindow } from '@/core/sandhya';
import { formatDayAndShortMonth, formatDuration, formatTime, formatTimeOnDate } from '@/i18n/dateText';
import { useLocale } from '@/store/hooks';
import type { LocalDate, Sandhya } from '@/types/model';
import AppText from '../AppText/AppText';
import Card from '../Card/Card';
import Icon from '../Icon/Icon';
import Pill from '../Pill/Pill';
import WrapRow from '../WrapRow/WrapRow';
import { styles } from './SandhyaCard.styles';
import SandhyaTimes from './SandhyaTimes';
import { useCountdown } from './useCountdown';

interface SandhyaCardProps {
    sandhya: Sandhya;
    /** Null when the sun event does not occur. */
    window: SandhyaWindow | null;
    /** The date shown on screen. */
    date: LocalDate;
    /** Whether this window is open or is the next to open. */
    hasCountdown: boolean;
}

const ICONS = { gayatri: 'partly-sunny', savitri: 'sunny', sarasvati: 'cloudy-night' } as const;

export default function SandhyaCard({ sandhya, window, date, hasCountdown }: SandhyaCardProps) {
    const locale = useLocale();
    const { t } = locale;
    const { isOpen, minuteCount } = useCountdown(hasCountdown ? window : null);
    const name = t(`sandhya.${sandhya}`);
    const sunEvent = window ? t(`sunEvent.${sandhya}`) : t(sandhya === 'gayatri' ? 'day.noSunrise' : 'day.noSunset');
    const caption =
        window && window.date !== date ? `${sunEvent} · ${formatDayAndShortMonth(locale, window.date)}` : sunEvent;
    const countdown =
        hasCountdown && t(isOpen ? 'day.timeLeft' : 'day.opensIn', { duration: formatDuration(locale, minuteCount) });
    const summary = window
        ? t('day.sandhyaSummary', {
              sunEvent: sunEvent.toLowerCase(),
              time: formatTimeOnDate(locale, window.instant, date, true),
              start: formatTime(locale, window.start),
              end: formatTime(locale, window.end),
          })
        : sunEvent.toLowerCase();
    const sentence = [name, summary, isOpen && t('day.inWindow'), countdown].filter(Boolean).join(', ');
    const elapsedPercent = 100 - (100 * minuteCount) / (2 * WINDOW_RADIUS_MINUTES);

    return (
        <Card accessible role='group' aria-label={sentence} style={[styles.card, isOpen && styles.openCard]}>
            <WrapRow>
                <View style={styles.identity}>
                    <Icon
                        name={isOpen ? ICONS[sandhya] : `${ICONS[sandhya]}-outline`}
                        size={28}
                        color={isOpen ? 'accentText' : 'secondary'}
                    />
                    <View style={styles.names}>
                        <AppText variant='heading'>{name}</AppText>
                        <AppText variant='caption' color='secondary'>
                            {caption}
                        </AppText>
                    </View>
                </View>
                {window && <SandhyaTimes window={window} date={date} />}
            </WrapRow>
            {isOpen && (
                <WrapRow>
                    <Pill hasDot label={t('day.inWindow')} />
                    <View style={styles.track}>
                        <View style={[styles.progress, { width: `${elapsedPercent}%` }]} />
                    </View>
                    <AppText variant='caption'>{countdown}</AppText>
                </WrapRow>
            )}
            {!isOpen && countdown && (
                <WrapRow>
                    <Pill label={countdown} />
                </WrapRow>
            )}
        </Card>
    );
}
