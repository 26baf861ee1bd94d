import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: tokens.space.base, paddingHorizontal: tokens.space.large },
    label: { flex: 1, paddingVertical: tokens.space.small },
});
