import AppText from '@/components/AppText/AppText';
import Brand from '@/components/Brand/Brand';
import PlaceMethods from '@/components/PlaceMethods/PlaceMethods';
import Screen from '@/components/Screen/Screen';
import ScrollBody from '@/components/ScrollBody/ScrollBody';
import StorageNotice from '@/components/StorageNotice/StorageNotice';
import { useLocale } from '@/store/hooks';
import { styles } from './OnboardingScreen.styles';

export default function OnboardingScreen() {
    const { t } = useLocale();
    return (
        <Screen>
            <ScrollBody contentContainerStyle={styles.content}>
                <StorageNotice />
                <Brand caption={t('setup.tagline')} />
                <AppText style={styles.note}>{t('setup.prompt')}</AppText>
                <PlaceMethods />
                <AppText variant='caption' color='secondary' style={styles.note}>
                    {t('setup.privacy')}
                </AppText>
            </ScrollBody>
        </Screen>
    );
}
