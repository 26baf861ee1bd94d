import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { tokens } from '@/tokens';
import AppText from '../AppText/AppText';
import Icon, { type IconName } from '../Icon/Icon';
import { styles } from './EmptyState.styles';
import { useAnnouncement } from '../useAnnouncement';

interface EmptyStateProps {
    icon: IconName | 'spinner';
    title?: string;
    message: string;
    /** Buttons. */
    children?: ReactNode;
}

export default function EmptyState({ icon, title, message, children }: EmptyStateProps) {
    useAnnouncement(title ?? message);
    return (
        <View style={styles.container}>
            {icon === 'spinner' ? (
                <ActivityIndicator size='large' color={tokens.color.accent} aria-hidden />
            ) : (
                <Icon name={icon} size={44} />
            )}
            {title !== undefined && (
                <AppText variant='heading' role='heading' style={styles.text}>
                    {title}
                </AppText>
            )}
            <AppText color='secondary' style={styles.text}>
                {message}
            </AppText>
            {children}
        </View>
    );
}
