import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    section: { gap: 8, paddingVertical: tokens.space.small },
    text: { paddingHorizontal: tokens.space.small },
});
