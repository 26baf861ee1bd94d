import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    banner: {
        gap: tokens.space.base,
        paddingHorizontal: tokens.space.large,
        paddingVertical: tokens.space.base,
        borderRadius: tokens.radius.card,
    },
    accent: { backgroundColor: tokens.color.accentWash },
    quiet: { backgroundColor: tokens.color.inset },
    text: { gap: tokens.space.tiny },
});
