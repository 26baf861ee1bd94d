import Brand from '@/components/Brand/Brand';
import Screen from '@/components/Screen/Screen';
import ScreenHeader from '@/components/ScreenHeader/ScreenHeader';
import ScrollBody from '@/components/ScrollBody/ScrollBody';
import Section from '@/components/Section/Section';
import { useLocale } from '@/store/hooks';
import appConfig from '../../../app.json';

const TOPICS = ['accuracy', 'privacy', 'articles', 'credits'] as const;

export default function AboutScreen() {
    const { t } = useLocale();
    return (
        <Screen>
            <ScreenHeader hasBackButton title={t('about.title')} />
            <ScrollBody>
                <Brand caption={t('about.version', { version: appConfig.expo.version })} />
                {TOPICS.map((topic) => (
                    <Section key={topic} title={t(`about.${topic}Title`)} description={t(`about.${topic}`)} />
                ))}
            </ScrollBody>
        </Screen>
    );
}
