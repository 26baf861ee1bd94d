import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: tokens.space.small,
        maxWidth: '100%',
        borderRadius: tokens.radius.pill,
    },
    accent: { paddingHorizontal: tokens.space.base, paddingVertical: 4, backgroundColor: tokens.color.inset },
    neutral: { paddingHorizontal: tokens.space.large, paddingVertical: 8, backgroundColor: tokens.color.card },
    dot: { width: 10, height: 10, borderRadius: tokens.radius.circle, backgroundColor: tokens.color.accentText },
});
