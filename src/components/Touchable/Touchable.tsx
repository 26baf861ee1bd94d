import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { styles } from './Touchable.styles';

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A button with the minimum touch target that dims while pressed. */
export default function Touchable({ style, ...pressableProps }: TouchableProps) {
    return (
        <Pressable
            role='button'
            {...pressableProps}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
        />
    );
}
