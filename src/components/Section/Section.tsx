import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '../AppText/AppText';
import { styles } from './Section.styles';

interface SectionProps {
    title: string;
    /** Shown below the children. */
    description?: string;
    children?: ReactNode;
}

export default function Section({ title, description, children }: SectionProps) {
    return (
        <View style={styles.section}>
            <AppText variant='heading' role='heading' style={styles.text}>
                {title}
            </AppText>
            {children}
            {description !== undefined && (
                <AppText color='secondary' style={styles.text}>
                    {description}
                </AppText>
            )}
        </View>
    );
}
