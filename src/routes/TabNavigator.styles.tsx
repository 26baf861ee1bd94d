import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    bar: { paddingTop: tokens.space.small, borderTopWidth: 0, elevation: 0, backgroundColor: tokens.color.inset },
    label: {
        alignSelf: 'stretch',
        maxWidth: '200%',
        marginHorizontal: -tokens.space.small,
        fontSize: tokens.fontSize.tabLabel,
        textAlign: 'center',
    },
});
