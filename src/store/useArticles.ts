import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { create } from 'zustand';
import type { Article } from '@/types/model';

const useArticleCache = create<{ articles: readonly Article[] }>(() => ({ articles: [] }));

/** The dynamic import keeps the article bodies out of start-up. */
export async function loadArticles(): Promise<void> {
    const { default: articles } = await import('@/content/articles.json');
    useArticleCache.setState({ articles: articles as Article[] });
}

/** Returns an empty array until the articles have loaded. */
export function useArticles(): readonly Article[] {
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
        loadArticles().catch(showBoundary);
    }, [showBoundary]);
    return useArticleCache((state) => state.articles);
}
