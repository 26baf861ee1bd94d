import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from './Screen.styles';

interface ScreenProps {
    /** The tab bar covers the bottom inset itself. */
    hasTabBar?: boolean;
    children: ReactNode;
}

/** Keeps its children clear of the system bars and the keyboard, in a column of readable width. */
export default function Screen({ hasTabBar, children }: ScreenProps) {
    const { top, right, bottom, left } = useSafeAreaInsets();
    const insets = { paddingTop: top, paddingRight: right, paddingBottom: hasTabBar ? 0 : bottom, paddingLeft: left };
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms use padding.
    return (
        <KeyboardAvoidingView behavior='padding' style={styles.page}>
            <View style={[styles.column, insets]}>{children}</View>
        </KeyboardAvoidingView>
    );
}
