import { View, type ViewProps } from 'react-native';
import { styles } from './WrapRow.styles';

/** A row whose children move to the next line when they do not fit, as with large text. */
export default function WrapRow({ style, ...viewProps }: ViewProps) {
    return <View {...viewProps} style={[styles.row, style]} />;
}
