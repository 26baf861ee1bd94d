import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { tokens } from '@/tokens';

/** Latin, Cyrillic, punctuation, the numero sign and the minus sign. Other scripts use the system font. */
const CODE_POINT_RANGES = [
    [0x20, 0x17f],
    [0x400, 0x4ff],
    [0x2010, 0x203a],
    [0x2116, 0x2116],
    [0x2212, 0x2212],
] as const;

const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
).join('');

async function buildFont(fontName: string): Promise<void> {
    const [family = '', ...styleParts] = fontName.split('_');
    const packageDirectory = `node_modules/@expo-google-fonts/${family.toLowerCase()}`;
    const fullFont = readFileSync(`${packageDirectory}/${styleParts.join('_')}/${fontName}.ttf`);
    writeFileSync(`assets/fonts/${fontName}.ttf`, await subsetFont(fullFont, characters));
    copyFileSync(`${packageDirectory}/LICENSE_FONT`, `assets/fonts/${family}-OFL.txt`);
}

void Promise.all(Object.values(tokens.font).map(buildFont));
