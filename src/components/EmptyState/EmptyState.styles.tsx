import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    container: {
        alignItems: 'center',
        gap: tokens.space.base,
        paddingHorizontal: tokens.space.large,
        paddingVertical: 2 * tokens.space.section,
    },
    text: { textAlign: 'center' },
});
