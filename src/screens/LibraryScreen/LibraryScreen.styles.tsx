import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    fill: { flex: 1 },
    hidden: { display: 'none' },
    tabBar: { paddingHorizontal: tokens.space.base },
    list: { paddingVertical: tokens.space.small },
});
