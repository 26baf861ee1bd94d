import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    brand: { alignItems: 'center', gap: tokens.space.small, paddingBottom: tokens.space.section },
    mark: { width: 140, height: 140 },
    caption: { textAlign: 'center' },
});
