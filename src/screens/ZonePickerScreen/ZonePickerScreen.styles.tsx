import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    search: { padding: tokens.space.base },
});
