import { useState } from 'react';
import AppText from '@/components/AppText/AppText';
import Card from '@/components/Card/Card';
import ListRow from '@/components/ListRow/ListRow';
import Pill from '@/components/Pill/Pill';
import Screen from '@/components/Screen/Screen';
import ScreenHeader from '@/components/ScreenHeader/ScreenHeader';
import ScrollBody from '@/components/ScrollBody/ScrollBody';
import TabStrip from '@/components/TabStrip/TabStrip';
import WrapRow from '@/components/WrapRow/WrapRow';
import { findPersonArticle, getArticleSummary, listLunarDates } from '@/core/library/articleIndex';
import { formatLunarDate, formatLunarDateParts } from '@/i18n/calendarText';
import { createLocale, getTitle } from '@/i18n/locale';
import type { RootScreenProps } from '@/routes/types';
import { useLocale } from '@/store/hooks';
import ArticleBody from './ArticleBody';
import { styles } from './ArticleScreen.styles';

const LANGUAGES = ['ru', 'en'] as const;

export default function ArticleScreen({ route, navigation }: RootScreenProps<'Article'>) {
    const appLocale = useLocale();
    const [language, setLanguage] = useState(appLocale.language);
    const locale = createLocale({ ...appLocale, language });
    const article = getArticleSummary(route.params.articleId);
    const personArticle = findPersonArticle(article.id);
    const dateLabels = listLunarDates(article.id).flatMap((lunarDate) =>
        lunarDate.kind === 'ekadashi' ? formatLunarDateParts(locale, lunarDate) : formatLunarDate(locale, lunarDate),
    );

    return (
        <Screen>
            <ScreenHeader hasBackButton>
                <TabStrip
                    label={appLocale.t('settings.language')}
                    options={LANGUAGES}
                    selected={language}
                    getOptionLabel={(option) => option.toUpperCase()}
                    onSelect={setLanguage}
                />
            </ScreenHeader>
            <ScrollBody contentContainerStyle={styles.content}>
                <AppText variant='caption' color='accentText'>
                    {locale.t(`library.category.${article.category}`)}
                </AppText>
                <AppText variant='display' role='heading' selectable accessibilityLanguage={language}>
                    {getTitle(article, language)}
                </AppText>
                <WrapRow>
                    {dateLabels.map((label) => (
                        <Pill key={label} variant='neutral' label={label} />
                    ))}
                </WrapRow>
                <ArticleBody articleId={article.id} language={language} />
                {personArticle && (
                    <Card>
                        <ListRow
                            icon='book-outline'
                            title={getTitle(personArticle, language)}
                            onPress={() => navigation.push('Article', { articleId: personArticle.id })}
                        />
                    </Card>
                )}
            </ScrollBody>
        </Screen>
    );
}
