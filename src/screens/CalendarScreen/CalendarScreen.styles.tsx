import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    filters: { gap: tokens.space.small, paddingHorizontal: tokens.space.base },
    sectionTitle: {
        paddingHorizontal: tokens.space.large,
        paddingTop: tokens.space.base,
        paddingBottom: tokens.space.small,
    },
    row: { flexDirection: 'row', gap: 14, paddingHorizontal: tokens.space.large, paddingVertical: tokens.space.base },
    date: { alignItems: 'center', minWidth: 48 },
    details: { flex: 1, alignItems: 'flex-start', gap: tokens.space.tiny },
});
