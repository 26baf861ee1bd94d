import articleIndex from '@/content/articleIndex.json';
import articles from '@/content/articles.json';
import { FESTIVALS } from '@/core/calendar/festivalCatalog';
import { parseArticleBody } from '@/core/library/articleBody';
import { listArticles, searchArticles } from '@/core/library/articleIndex';
import { foldSearchText } from '@/core/search';
import { parseArticleSource, readArticleSources, summarizeArticle } from '../../scripts/lib/articleSources';

const listIdsWhere = (predicate) => articles.filter(predicate).map((article) => article.id);
const countWords = (text) => text.split(/\s+/).length;
const listHeadings = (body) => body.match(/^## .*/gm);

test('the bundled JSON matches the Markdown (run "npm run build:articles")', () => {
    const sources = readArticleSources();
    expect(articles).toEqual(sources);
    expect(articleIndex).toEqual(sources.map(summarizeArticle));
});

test.each([
    ['ekadashi', 26],
    ['festival', 60],
    ['acharya', 69],
])('the %s category has %d articles', (category, expectedCount) => {
    expect(listIdsWhere((article) => article.category === category)).toHaveLength(expectedCount);
});

test('every event links to an article', () => {
    expect(FESTIVALS.filter(({ articleId }) => !articles.some(({ id }) => id === articleId))).toEqual([]);
});

test('every article is linked from an event', () => {
    const linkedIds = FESTIVALS.flatMap(({ articleId, personArticleId }) => [articleId, personArticleId]);
    expect(listIdsWhere(({ id }) => !linkedIds.includes(id))).toEqual([]);
});

test('both languages have the same number of sections', () => {
    expect(listIdsWhere(({ bodyEn, bodyRu }) => listHeadings(bodyEn).length !== listHeadings(bodyRu).length)).toEqual(
        [],
    );
});

test('every article ends with its source', () => {
    const lastHeadings = articles.flatMap(({ bodyEn, bodyRu }) => [
        listHeadings(bodyEn).pop(),
        listHeadings(bodyRu).pop(),
    ]);
    expect(new Set(lastHeadings)).toEqual(new Set(['## Source', '## Источник']));
});

test('the Russian is as full as the English', () => {
    expect(listIdsWhere(({ bodyEn, bodyRu }) => bodyRu.length < 0.8 * bodyEn.length)).toEqual([]);
});

test('only the five ekadashis without a plot are under 400 words', () => {
    const ids = listIdsWhere(
        ({ category, bodyEn, bodyRu }) =>
            category === 'ekadashi' && Math.min(countWords(bodyEn), countWords(bodyRu)) < 400,
    );
    expect(ids).toEqual(['varuthini', 'apara', 'kamika', 'pashankusha', 'utthana']);
});

test('no word mixes Latin and Cyrillic letters', () => {
    const text = [...articles, ...FESTIVALS].flatMap(Object.values).join(' ');
    expect(text.match(/\S*([a-z][а-яё]|[а-яё][a-z])\S*/gi)).toBeNull();
});

test('bodies use only the Markdown that the app renders', () => {
    const blocks = articles.flatMap(({ bodyEn, bodyRu }) => `${bodyEn}\n\n${bodyRu}`.split('\n\n'));
    const hasUnpairedAsterisk = (block) => block.split('*').length % 2 === 0;
    expect(
        blocks.filter((block) => /^(#|###|[-*>]|\d+\.) |\*\*|\]\(|[`|]/.test(block) || hasUnpairedAsterisk(block)),
    ).toEqual([]);
});

test('a source saved with a byte order mark, CRLF and wrapped lines is normalized', () => {
    const markdown = '\ufeff# Title\r\nFirst\r\nline.\r\n\r\n\r\n## Source\r\nBook.\r\n';
    expect(parseArticleSource(markdown, 'sample.md')).toEqual({
        title: 'Title',
        body: 'First line.\n\n## Source\n\nBook.',
    });
});

test('a body parses into headings and italic spans', () => {
    expect(parseArticleBody('## Source\n\nThe *Gita*.')).toMatchObject([
        { isHeading: true, spans: [{ text: 'Source' }] },
        {
            isHeading: false,
            spans: [{ text: 'The ', isItalic: false }, { text: 'Gita', isItalic: true }, { text: '.' }],
        },
    ]);
});

test('ekadashis are listed in the order of the year', () => {
    const ids = listArticles('ekadashi', ({ titleEn }) => titleEn).map(({ id }) => id);
    expect([...ids.slice(0, 3), ...ids.slice(-3)]).toEqual([
        'papamochani',
        'kamada',
        'varuthini',
        'amalaki',
        'padmini',
        'parama',
    ]);
});

test.each(['MOHINI', ' мохини экадаши ', 'Ekadashi mohini'])('searching for "%s" finds Mohini', (query) => {
    expect(searchArticles(query)).toMatchObject([{ id: 'mohini' }]);
});

test('search folds ё to е and keeps й', () => {
    expect(foldSearchText('Ёлочный')).toBe('елочный');
});
