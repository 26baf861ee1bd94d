/** Folds letter case and ё, and turns punctuation into spaces. Apply it to both the query and the searched text. */
export function foldSearchText(text: string): string {
    return text
        .normalize('NFC')
        .toLowerCase()
        .replace(/ё/g, 'е')
        .replace(/[\s\-‐‑–—_/.,'’"«»()]+/g, ' ')
        .trim();
}

/** Creates a predicate that accepts folded text containing every word of `query`. */
export function createTextMatcher(query: string): (foldedText: string) => boolean {
    const words = foldSearchText(query).split(' ');
    return (foldedText) => words.every((word) => foldedText.includes(word));
}
