import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    field: { gap: tokens.space.small },
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: tokens.space.base,
        paddingHorizontal: tokens.space.base,
        borderRadius: tokens.radius.input,
        borderWidth: 1,
        borderColor: tokens.color.disabled,
        backgroundColor: tokens.color.inset,
    },
    invalidBox: { borderColor: tokens.color.accent },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: tokens.size.touchTarget,
        paddingHorizontal: 0,
        outlineWidth: 0,
        outlineStyle: 'solid',
        color: tokens.color.text,
        fontFamily: tokens.font.regular,
        fontSize: tokens.fontSize.heading,
    },
});
