import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/store/hooks';
import AppText from '../AppText/AppText';
import RoundButton from '../RoundButton/RoundButton';
import WrapRow from '../WrapRow/WrapRow';
import { styles } from './ScreenHeader.styles';

interface ScreenHeaderProps {
    title?: string;
    hasBackButton?: boolean;
    /** Shown at the trailing edge. */
    children?: ReactNode;
}

/** The header does not scroll, so at a larger scale it would leave little room above the keyboard. */
const MAX_TITLE_SCALE = 1.5;

export default function ScreenHeader({ title, hasBackButton, children }: ScreenHeaderProps) {
    const { t } = useLocale();
    const navigation = useNavigation();
    return (
        <View style={[styles.header, hasBackButton && styles.headerWithBackButton]}>
            {hasBackButton && (
                <RoundButton
                    icon='chevron-back'
                    color='text'
                    label={t('action.back')}
                    onPress={() => navigation.goBack()}
                />
            )}
            <WrapRow style={styles.content}>
                {title !== undefined && (
                    <AppText
                        variant='title'
                        role='heading'
                        maxFontSizeMultiplier={MAX_TITLE_SCALE}
                        style={styles.title}>
                        {title}
                    </AppText>
                )}
                {children}
            </WrapRow>
        </View>
    );
}
