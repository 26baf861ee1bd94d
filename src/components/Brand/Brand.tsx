import { Image, View } from 'react-native';
import { useLocale } from '@/store/hooks';
import AppText from '../AppText/AppText';
import { styles } from './Brand.styles';

interface BrandProps {
    caption: string;
}

export default function Brand({ caption }: BrandProps) {
    const { t } = useLocale();
    return (
        <View style={styles.brand}>
            <Image source={require('../../../assets/icons/splash.png')} aria-hidden style={styles.mark} />
            <AppText variant='display' role='heading'>
                {t('appName')}
            </AppText>
            <AppText color='secondary' style={styles.caption}>
                {caption}
            </AppText>
        </View>
    );
}
