import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    target: {
        minWidth: tokens.size.touchTarget,
        minHeight: tokens.size.touchTarget,
        maxWidth: '100%',
        justifyContent: 'center',
    },
    pressed: { opacity: 0.6 },
});
