import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Text } from 'react-native';
import AppText from '@/components/AppText/AppText';
import EmptyState from '@/components/EmptyState/EmptyState';
import { loadArticles, parseArticleBody } from '@/core/library/articleBody';
import { useLocale } from '@/store/hooks';
import type { Article, Language } from '@/types/model';
import { styles } from './ArticleScreen.styles';

interface ArticleBodyProps {
    articleId: string;
    language: Language;
}

export default function ArticleBody({ articleId, language }: ArticleBodyProps) {
    const { t } = useLocale();
    const { showBoundary } = useErrorBoundary();
    const [articles, setArticles] = useState<readonly Article[]>([]);

    useEffect(() => {
        loadArticles().then(setArticles, showBoundary);
    }, [showBoundary]);

    const article = articles.find(({ id }) => id === articleId);
    if (!article) {
        return <EmptyState icon='spinner' message={t('library.loading')} />;
    }
    return parseArticleBody(language === 'ru' ? article.bodyRu : article.bodyEn).map(
        ({ isHeading, spans }, blockIndex) => (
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
        ),
    );
}
