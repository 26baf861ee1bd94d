import { useDeferredValue } from 'react';
import { Text } from 'react-native';
import AppText from '@/components/AppText/AppText';
import EmptyState from '@/components/EmptyState/EmptyState';
import { parseArticleBody } from '@/core/library/articleBody';
import { useLocale } from '@/store/hooks';
import { useArticles } from '@/store/useArticles';
import type { Language } from '@/types/model';
import { styles } from './ArticleScreen.styles';

interface ArticleBodyProps {
    articleId: string;
    language: Language;
}

/** Enough blocks to fill a phone screen. The rest are rendered after the first frame. */
const INITIAL_BLOCK_COUNT = 5;

export default function ArticleBody({ articleId, language }: ArticleBodyProps) {
    const { t } = useLocale();
    const article = useArticles().find(({ id }) => id === articleId);
    const renderedBlockCount = useDeferredValue(Infinity, INITIAL_BLOCK_COUNT);
    if (!article) {
        return <EmptyState icon='spinner' message={t('library.loading')} />;
    }
    const blocks = parseArticleBody(language === 'ru' ? article.bodyRu : article.bodyEn);
    return blocks.slice(0, renderedBlockCount).map(({ isHeading, spans }, blockIndex) => (
        <AppText
            key={blockIndex}
            variant={isHeading ? 'heading' : 'reading'}
            role={isHeading ? 'heading' : undefined}
            selectable
            accessibilityLanguage={language}
            style={isHeading && styles.heading}>
            {spans.map(({ text, isItalic }, spanIndex) =>
                isItalic ? (
                    <Text key={spanIndex} style={styles.italic}>
                        {text}
                    </Text>
                ) : (
                    text
                ),
            )}
        </AppText>
    ));
}
