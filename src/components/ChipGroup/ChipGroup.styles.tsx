import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 7 },
    chip: {
        marginVertical: 4,
        paddingHorizontal: 14,
        paddingVertical: 8,
        borderRadius: tokens.radius.pill,
        backgroundColor: tokens.color.card,
    },
    selectedChip: { backgroundColor: tokens.color.accent },
});
