import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    button: {
        paddingHorizontal: tokens.space.large,
        paddingVertical: tokens.space.base,
        borderRadius: tokens.radius.pill,
    },
    primary: { backgroundColor: tokens.color.accent },
    secondary: { backgroundColor: tokens.color.card },
    inset: { backgroundColor: tokens.color.inset },
    label: { textAlign: 'center' },
});
