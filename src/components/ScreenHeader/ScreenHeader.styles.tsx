import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: tokens.size.header,
        paddingHorizontal: tokens.space.large,
    },
    headerWithBackButton: { paddingLeft: tokens.space.small },
    content: { flex: 1, justifyContent: 'flex-end' },
    title: { flexGrow: 1 },
});
