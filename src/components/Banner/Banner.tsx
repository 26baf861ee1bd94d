import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '../AppText/AppText';
import WrapRow from '../WrapRow/WrapRow';
import { styles } from './Banner.styles';
import { useAnnouncement } from '../useAnnouncement';

interface BannerProps {
    title?: string;
    /** Null entries are skipped. */
    lines?: (string | null)[];
    variant?: 'accent' | 'quiet';
    /** Announces the banner to screen readers when it appears. */
    isAlert?: boolean;
    /** Buttons. */
    children?: ReactNode;
}

export default function Banner({ title, lines = [], variant = 'accent', isAlert, children }: BannerProps) {
    useAnnouncement(isAlert && title);
    return (
        <View style={[styles.banner, styles[variant]]}>
            <View accessible role={isAlert ? 'alert' : undefined} style={styles.text}>
                {title !== undefined && (
                    <AppText variant={variant === 'accent' ? 'heading' : 'strong'}>{title}</AppText>
                )}
                {lines
                    .filter((line) => line !== null)
                    .map((line) => (
                        <AppText key={line} variant='caption' color={variant === 'accent' ? 'text' : 'secondary'}>
                            {line}
                        </AppText>
                    ))}
            </View>
            {children ? <WrapRow>{children}</WrapRow> : null}
        </View>
    );
}
