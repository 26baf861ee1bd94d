import summaryRecords from '@/content/articleIndex.json';
import type { ArticleCategory, ArticleSummary, Festival } from '@/types/model';
import { FESTIVALS, parseFestivalRule } from '../calendar/festivalCatalog';
import type { Month } from '../calendar/month';
import { createTextMatcher, foldSearchText } from '../search';

export interface LunarDate {
    kind: Festival['kind'];
    month: Month;
    tithi: number;
}

const SUMMARIES = summaryRecords as readonly ArticleSummary[];

const HONORIFIC_PATTERN = /^(sri|srila|srimati|шри|шрила|шримати) /;

const SEARCH_INDEX = SUMMARIES.map((summary) => ({
    summary,
    text: foldSearchText(`${summary.titleEn} ${summary.titleRu}`),
}));

export function getArticleSummary(articleId: string): ArticleSummary {
    const summary = SUMMARIES.find(({ id }) => id === articleId);
    if (!summary) {
        throw new Error(`Unknown articleId "${articleId}"`);
    }
    return summary;
}

/** Lists ekadashis in the order of the year, and other articles by title, ignoring a leading honorific. */
export function listArticles(
    category: ArticleCategory,
    getTitle: (summary: ArticleSummary) => string,
): ArticleSummary[] {
    const summaries = SUMMARIES.filter((summary) => summary.category === category);
    if (category === 'ekadashi') {
        return summaries;
    }
    return summaries
        .map((summary) => ({ summary, sortKey: foldSearchText(getTitle(summary)).replace(HONORIFIC_PATTERN, '') }))
        .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
        .map(({ summary }) => summary);
}

/** Matches titles of all categories in either language. */
export function searchArticles(query: string): ArticleSummary[] {
    const matchesQuery = createTextMatcher(query);
    return SEARCH_INDEX.filter((entry) => matchesQuery(entry.text)).map((entry) => entry.summary);
}

/** Lists the month and tithi of each event that links to `articleId` and is fixed by them. A disappearance is last. */
export function listLunarDates(articleId: string): LunarDate[] {
    return FESTIVALS.filter((festival) => festival.articleId === articleId)
        .sort((first, second) => Number(first.kind === 'disappearance') - Number(second.kind === 'disappearance'))
        .flatMap((festival) => {
            const rule = parseFestivalRule(festival.rule);
            return 'month' in rule ? { kind: festival.kind, month: rule.month, tithi: rule.tithi } : [];
        });
}

/** Finds the life of the person whom the festival article `articleId` commemorates. */
export function findPersonArticle(articleId: string): ArticleSummary | undefined {
    const personArticleId = FESTIVALS.find((festival) => festival.articleId === articleId)?.personArticleId;
    return SUMMARIES.find(({ id }) => id === personArticleId);
}
