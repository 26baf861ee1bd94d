import { View, type ViewProps } from 'react-native';
import { styles } from './Card.styles';

export default function Card({ style, ...viewProps }: ViewProps) {
    return <View {...viewProps} style={[styles.card, style]} />;
}
