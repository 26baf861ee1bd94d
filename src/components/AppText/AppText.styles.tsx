import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    base: { flexShrink: 1, maxWidth: '100%' },
    display: { fontFamily: tokens.font.bold, fontSize: tokens.fontSize.display, lineHeight: 34 },
    title: { fontFamily: tokens.font.bold, fontSize: tokens.fontSize.title, lineHeight: 26 },
    heading: { fontFamily: tokens.font.bold, fontSize: tokens.fontSize.heading, lineHeight: 23 },
    strong: { fontFamily: tokens.font.bold, fontSize: tokens.fontSize.body, lineHeight: 20 },
    body: { fontFamily: tokens.font.regular, fontSize: tokens.fontSize.body, lineHeight: 20 },
    caption: { fontFamily: tokens.font.regular, fontSize: tokens.fontSize.caption, lineHeight: 18 },
    reading: { fontFamily: tokens.font.reading, fontSize: tokens.fontSize.heading, lineHeight: 27 },
    numeric: { fontVariant: ['tabular-nums'] },
});
