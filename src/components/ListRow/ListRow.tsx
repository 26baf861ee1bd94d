import { View } from 'react-native';
import AppText from '../AppText/AppText';
import Icon, { type IconName } from '../Icon/Icon';
import Touchable from '../Touchable/Touchable';
import { styles } from './ListRow.styles';

interface ListRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    isSelected?: boolean;
    onPress: () => void;
}

export default function ListRow({ title, subtitle, icon, isSelected, onPress }: ListRowProps) {
    return (
        <Touchable aria-label={subtitle ? `${title}. ${subtitle}` : title} onPress={() => onPress()} style={styles.row}>
            {icon && <Icon name={icon} />}
            <View style={styles.text}>
                <AppText color={isSelected ? 'accentText' : 'text'}>{title}</AppText>
                {subtitle ? (
                    <AppText variant='caption' color='secondary'>
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
            <Icon name={isSelected ? 'checkmark' : 'chevron-forward'} size={20} />
        </Touchable>
    );
}
