import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    content: { justifyContent: 'center' },
    note: { padding: tokens.space.base, textAlign: 'center' },
});
