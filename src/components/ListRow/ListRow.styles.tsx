import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: tokens.space.base,
        paddingHorizontal: tokens.space.large,
        paddingVertical: 8,
    },
    text: { flex: 1 },
});
