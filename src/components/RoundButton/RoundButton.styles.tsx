import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    button: { alignItems: 'center', borderRadius: tokens.radius.circle },
});
