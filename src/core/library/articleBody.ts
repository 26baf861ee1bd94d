export interface TextSpan {
    text: string;
    isItalic: boolean;
}

export interface BodyBlock {
    isHeading: boolean;
    spans: TextSpan[];
}

const HEADING_PREFIX = '## ';

/** Parses the Markdown subset of docs/articles.md: second-level headings, paragraphs and italics. */
export function parseArticleBody(body: string): BodyBlock[] {
    return body.split('\n\n').map((block) => {
        const isHeading = block.startsWith(HEADING_PREFIX);
        const segments = block.slice(isHeading ? HEADING_PREFIX.length : 0).split('*');
        return { isHeading, spans: segments.map((text, index) => ({ text, isItalic: index % 2 === 1 })) };
    });
}
