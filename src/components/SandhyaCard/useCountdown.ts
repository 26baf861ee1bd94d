import { MINUTE_MS, type Interval } from '@/core/time/instant';
import { useAppState } from '@/store/hooks';

interface Countdown {
    isOpen: boolean;
    /** Until the window closes if it is open, and otherwise until it opens. Rounded up. */
    minuteCount: number;
}

/** Re-renders the caller once a minute, and never when `window` is null. */
export function useCountdown(window: Interval | null): Countdown {
    const isOpen = useAppState(({ now }) => window !== null && now >= window.start);
    const minuteCount = useAppState(({ now }) => {
        if (!window) {
            return 0;
        }
        return Math.ceil(((now >= window.start ? window.end : window.start) - now) / MINUTE_MS);
    });
    return { isOpen, minuteCount };
}
