import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    viewport: { flexGrow: 1 },
    page: { gap: tokens.space.base },
});
