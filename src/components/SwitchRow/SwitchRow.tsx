import { Platform, Switch } from 'react-native';
import { tokens } from '@/tokens';
import AppText from '../AppText/AppText';
import Touchable from '../Touchable/Touchable';
import { styles } from './SwitchRow.styles';

interface SwitchRowProps {
    label: string;
    value: boolean;
    onChange: (value: boolean) => void;
}

const SWITCH_COLORS = {
    trackColor: { false: tokens.color.disabled, true: tokens.color.accent },
    thumbColor: tokens.color.text,
    ios_backgroundColor: tokens.color.disabled,
    ...Platform.select({ web: { activeThumbColor: tokens.color.text } }),
};

/** The whole row is the touch target; screen readers see only the labelled switch. */
export default function SwitchRow({ label, value, onChange }: SwitchRowProps) {
    return (
        <Touchable role='none' accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.row}>
            <AppText aria-hidden style={styles.label}>
                {label}
            </AppText>
            <Switch accessibilityLabel={label} value={value} onValueChange={onChange} {...SWITCH_COLORS} />
        </Touchable>
    );
}
