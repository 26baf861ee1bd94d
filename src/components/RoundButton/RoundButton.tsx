import Icon, { type IconProps } from '../Icon/Icon';
import Touchable from '../Touchable/Touchable';
import { styles } from './RoundButton.styles';

interface RoundButtonProps {
    icon: IconProps['name'];
    label: string;
    color?: IconProps['color'];
    disabled?: boolean;
    onPress: () => void;
}

export default function RoundButton({ icon, label, color = 'accentText', disabled, onPress }: RoundButtonProps) {
    return (
        <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
            <Icon name={icon} color={disabled ? 'disabled' : color} />
        </Touchable>
    );
}
