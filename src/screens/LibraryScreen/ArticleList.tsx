import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FlatList } from 'react-native';
import EmptyState from '@/components/EmptyState/EmptyState';
import ListRow from '@/components/ListRow/ListRow';
import { listArticles, listLunarDates, searchArticles } from '@/core/library/articleIndex';
import { formatLunarDate } from '@/i18n/calendarText';
import { getTitle } from '@/i18n/locale';
import { useLocale } from '@/store/hooks';
import type { ArticleCategory, ArticleSummary } from '@/types/model';
import { styles } from './LibraryScreen.styles';

/** A query searches all categories. */
type ArticleListProps = { category: ArticleCategory } | { query: string };

const ArticleRow = memo(function ArticleRow({ article }: { article: ArticleSummary }) {
    const locale = useLocale();
    const navigation = useNavigation();
    const lunarDates = listLunarDates(article.id).map((lunarDate) => formatLunarDate(locale, lunarDate));
    return (
        <ListRow
            title={getTitle(article, locale.language)}
            subtitle={lunarDates.join('\n')}
            onPress={() => navigation.navigate('Article', { articleId: article.id })}
        />
    );
});

export default memo(function ArticleList(props: ArticleListProps) {
    const { t, language } = useLocale();
    return (
        <FlatList
            data={
                'query' in props
                    ? searchArticles(props.query)
                    : listArticles(props.category, (article) => getTitle(article, language))
            }
            renderItem={({ item }) => <ArticleRow article={item} />}
            ListEmptyComponent={<EmptyState icon='search-outline' message={t('library.noMatch')} />}
            initialNumToRender={14}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.list}
        />
    );
});
