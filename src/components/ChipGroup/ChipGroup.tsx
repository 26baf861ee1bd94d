import { View } from 'react-native';
import AppText from '../AppText/AppText';
import Touchable from '../Touchable/Touchable';
import { styles } from './ChipGroup.styles';

export interface SelectorProps<Option extends string> {
    /** Names the whole group for screen readers. */
    label: string;
    options: readonly Option[];
    selected: Option;
    getOptionLabel: (option: Option) => string;
    onSelect: (option: Option) => void;
}

export default function ChipGroup<Option extends string>(props: SelectorProps<Option>) {
    return (
        <View role='radiogroup' aria-label={props.label} style={styles.group}>
            {props.options.map((option) => {
                const isSelected = option === props.selected;
                return (
                    <Touchable
                        key={option}
                        role='radio'
                        aria-checked={isSelected}
                        onPress={() => props.onSelect(option)}>
                        <View style={[styles.chip, isSelected && styles.selectedChip]}>
                            <AppText variant={isSelected ? 'strong' : 'body'} color={isSelected ? 'onAccent' : 'text'}>
                                {props.getOptionLabel(option)}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
