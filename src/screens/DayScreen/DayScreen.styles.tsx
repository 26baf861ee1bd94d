import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    content: { gap: 0, paddingTop: 0 },
    placeButton: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        gap: tokens.space.small,
        minHeight: tokens.size.header,
        padding: tokens.space.small,
    },
    dateSelector: { paddingBottom: tokens.space.base },
    dateRow: { flexDirection: 'row', alignItems: 'center' },
    dateLabel: { flex: 1, justifyContent: 'center', minHeight: tokens.size.touchTarget },
    centeredText: { textAlign: 'center' },
    summaryRow: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: 8 },
    brahmaRow: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: tokens.space.base,
        paddingHorizontal: 14,
        paddingVertical: tokens.space.small,
    },
    rowContent: { flex: 1, justifyContent: 'space-between' },
    festivals: { marginVertical: -tokens.space.small },
    strip: {
        paddingHorizontal: tokens.space.large,
        paddingVertical: tokens.space.base,
        borderRadius: tokens.radius.card,
        backgroundColor: tokens.color.inset,
    },
});
