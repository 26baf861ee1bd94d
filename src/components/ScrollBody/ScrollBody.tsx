import { ScrollView, type ScrollViewProps } from 'react-native';
import { styles } from './ScrollBody.styles';

export default function ScrollBody({ contentContainerStyle, ...scrollProps }: ScrollViewProps) {
    return (
        <ScrollView
            keyboardShouldPersistTaps='handled'
            tabIndex={0}
            {...scrollProps}
            contentContainerStyle={[styles.content, contentContainerStyle]}
        />
    );
}
