import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    card: {
        gap: tokens.space.small,
        paddingHorizontal: 12,
        paddingVertical: 7,
        borderWidth: 2,
        borderColor: tokens.color.card,
    },
    openCard: { borderColor: tokens.color.accent },
    identity: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1, gap: 12 },
    names: { flexShrink: 1 },
    times: { alignItems: 'flex-end', flexGrow: 1, flexShrink: 1 },
    timeText: { textAlign: 'right' },
    // Keeps the line height of the enclosing text: on Android a nested line height applies to the whole line.
    seconds: { fontFamily: tokens.font.regular, fontSize: tokens.fontSize.caption },
    track: {
        flex: 1,
        minWidth: 30,
        height: 4,
        overflow: 'hidden',
        borderRadius: tokens.radius.circle,
        backgroundColor: tokens.color.inset,
    },
    progress: { height: '100%', backgroundColor: tokens.color.accent },
});
