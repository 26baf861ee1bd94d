import AppText from '../AppText/AppText';
import Touchable from '../Touchable/Touchable';
import { styles } from './Button.styles';

interface ButtonProps {
    label: string;
    /** `secondary` is for the page and for inset surfaces; `inset` is for cards and accent banners. */
    variant?: 'primary' | 'secondary' | 'inset';
    disabled?: boolean;
    onPress: () => void;
}

export default function Button({ label, variant = 'secondary', disabled, onPress }: ButtonProps) {
    return (
        <Touchable disabled={disabled} onPress={() => onPress()} style={[styles.button, styles[variant]]}>
            <AppText variant='strong' color={variant === 'primary' ? 'onAccent' : 'accentText'} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}
