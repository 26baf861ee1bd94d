import { View } from 'react-native';
import AppText from '../AppText/AppText';
import { styles } from './Pill.styles';

interface PillProps {
    label: string;
    variant?: 'accent' | 'neutral';
    hasDot?: boolean;
}

export default function Pill({ label, variant = 'accent', hasDot }: PillProps) {
    return (
        <View style={[styles.pill, styles[variant]]}>
            {hasDot && <View style={styles.dot} />}
            <AppText variant='caption' color={variant === 'accent' ? 'accentText' : 'text'}>
                {label}
            </AppText>
        </View>
    );
}
