import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    card: { borderWidth: 2, borderColor: tokens.color.card },
    activeCard: { borderColor: tokens.color.accent },
    block: { gap: tokens.space.small, paddingHorizontal: tokens.space.large, paddingVertical: tokens.space.small },
    titleRow: { justifyContent: 'space-between' },
});
