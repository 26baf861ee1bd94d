import { Text, type TextProps } from 'react-native';
import { tokens } from '@/tokens';
import { styles } from './AppText.styles';

interface AppTextProps extends TextProps {
    variant?: 'display' | 'title' | 'heading' | 'strong' | 'body' | 'caption' | 'reading';
    color?: keyof typeof tokens.color;
    /** Uses tabular figures. In Inter they also widen hyphens, so set this only on times and numbers. */
    isNumeric?: boolean;
}

export default function AppText({ variant = 'body', color = 'text', isNumeric, style, ...textProps }: AppTextProps) {
    return (
        <Text
            {...textProps}
            style={[styles.base, styles[variant], isNumeric && styles.numeric, { color: tokens.color[color] }, style]}
        />
    );
}
