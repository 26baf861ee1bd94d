import { View } from 'react-native';
import AppText from '../AppText/AppText';
import type { SelectorProps } from '../ChipGroup/ChipGroup';
import Touchable from '../Touchable/Touchable';
import { styles } from './TabStrip.styles';

interface TabStripProps<Option extends string> extends SelectorProps<Option> {
    /** Whether the tabs share the full width. */
    isStretched?: boolean;
}

export default function TabStrip<Option extends string>({
    label,
    options,
    selected,
    getOptionLabel,
    onSelect,
    isStretched,
}: TabStripProps<Option>) {
    return (
        <View role='tablist' aria-label={label} style={styles.strip}>
            {options.map((option) => (
                <Touchable
                    key={option}
                    role='tab'
                    aria-selected={option === selected}
                    onPress={() => onSelect(option)}
                    style={[styles.tab, isStretched && styles.stretchedTab, option === selected && styles.selectedTab]}>
                    <AppText variant='strong' color={option === selected ? 'text' : 'secondary'}>
                        {getOptionLabel(option)}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}
