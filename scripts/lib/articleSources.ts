import { readdirSync, readFileSync } from 'node:fs';
import { FESTIVALS } from '@/core/calendar/festivalCatalog';
import { ARTICLE_CATEGORIES, type Article, type ArticleCategory, type ArticleSummary } from '@/types/model';

/** Splits off the title and unwraps the lines of each paragraph. */
export function parseArticleSource(markdown: string, path: string): { title: string; body: string } {
    const [titleBlock, ...bodyBlocks] = markdown
        .trim()
        .replace(/^#.*$/gm, '\n$&\n')
        .trim()
        .split(/\n\s*\n/)
        .map((block) => block.trim().replace(/\s*\n\s*/g, ' '));
    if (!titleBlock?.startsWith('# ')) {
        throw new Error(`${path}: the first line must be "# Title"`);
    }
    return { title: titleBlock.slice(2), body: bodyBlocks.join('\n\n') };
}

function readArticle(category: ArticleCategory, id: string): Article {
    const readSource = (path: string) => parseArticleSource(readFileSync(path, 'utf8'), path);
    const russian = readSource(`articles/${category}/${id}.ru.md`);
    const english = readSource(`articles/${category}/${id}.en.md`);
    return { id, category, titleRu: russian.title, titleEn: english.title, bodyRu: russian.body, bodyEn: english.body };
}

/** Reads all articles in the order of the festival catalog. Throws ENOENT for a missing translation. */
export function readArticleSources(): Article[] {
    const getCatalogIndex = (id: string) => FESTIVALS.findIndex((festival) => festival.articleId === id);
    return ARTICLE_CATEGORIES.flatMap((category) => {
        const fileNames = readdirSync(`articles/${category}`).filter((fileName) => fileName.endsWith('.md'));
        const ids = new Set(fileNames.map((fileName) => fileName.replace(/\.(en|ru)\.md$/, '')));
        return [...ids]
            .sort((first, second) => getCatalogIndex(first) - getCatalogIndex(second))
            .map((id) => readArticle(category, id));
    });
}

export function summarizeArticle({ id, category, titleRu, titleEn }: Article): ArticleSummary {
    return { id, category, titleRu, titleEn };
}
