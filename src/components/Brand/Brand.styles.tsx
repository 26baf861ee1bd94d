import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    brand: { alignItems: 'center', gap: tokens.space.small, paddingBottom: tokens.space.section },
    mark: { width: 150, height: 110 },
    caption: { textAlign: 'center' },
});
