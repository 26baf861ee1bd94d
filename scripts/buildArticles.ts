import { writeFileSync } from 'node:fs';
import { readArticleSources, summarizeArticle } from './lib/articleSources';

const articles = readArticleSources();
writeFileSync('src/content/articles.json', `${JSON.stringify(articles, null, 4)}\n`);
writeFileSync('src/content/articleIndex.json', `${JSON.stringify(articles.map(summarizeArticle), null, 4)}\n`);
console.log(`Built ${articles.length} articles`);
