import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    card: { paddingVertical: tokens.space.small, borderRadius: tokens.radius.card, backgroundColor: tokens.color.card },
});
