import { StyleSheet } from 'react-native';
import { tokens } from '@/tokens';

export const styles = StyleSheet.create({
    content: { paddingHorizontal: tokens.space.section, paddingBottom: 2 * tokens.space.section },
    heading: { marginTop: tokens.space.base },
    italic: { fontFamily: tokens.font.readingItalic },
});
