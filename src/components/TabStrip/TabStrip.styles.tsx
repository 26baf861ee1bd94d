import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    strip: { flexDirection: 'row', flexWrap: 'wrap' },
    tab: {
        alignItems: 'center',
        minWidth: 64,
        paddingHorizontal: tokens.space.base,
        borderTopLeftRadius: tokens.radius.card,
        borderTopRightRadius: tokens.radius.card,
        borderBottomWidth: 2,
        borderBottomColor: 'transparent',
    },
    stretchedTab: { flexGrow: 1 },
    selectedTab: { backgroundColor: tokens.color.card, borderBottomColor: tokens.color.accent },
});
