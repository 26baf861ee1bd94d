import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: tokens.color.page },
    column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: tokens.size.contentMaxWidth },
});
