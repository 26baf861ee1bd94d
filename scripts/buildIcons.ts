import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { tokens } from '@/tokens';

interface IconSpec {
    fileName: string;
    pixelSize: number;
    /** The width of the mark as a percentage of the image. */
    markPercent: number;
    background?: string;
    isMonochrome?: boolean;
}

// Android masks an adaptive icon to a circle of 61% of its width.
const ICONS: IconSpec[] = [
    { fileName: 'app.png', pixelSize: 1024, markPercent: 72, background: tokens.color.page },
    { fileName: 'adaptive.png', pixelSize: 1024, markPercent: 50 },
    { fileName: 'monochrome.png', pixelSize: 1024, markPercent: 50, isMonochrome: true },
    { fileName: 'notification.png', pixelSize: 96, markPercent: 96, isMonochrome: true },
    { fileName: 'splash.png', pixelSize: 1024, markPercent: 90 },
];

const markSvg = readFileSync('assets/mark.svg', 'utf8');

for (const { fileName, pixelSize, markPercent, background, isMonochrome } of ICONS) {
    const viewSize = (100 * 100) / markPercent;
    const origin = (100 - viewSize) / 2;
    const paddedSvg = markSvg.replace(/viewBox="[^"]*"/, `viewBox="${origin} ${origin} ${viewSize} ${viewSize}"`);
    const svg = isMonochrome ? paddedSvg.replace(/#[0-9A-F]{6}/g, '#FFFFFF') : paddedSvg;
    const image = new Resvg(svg, { background, fitTo: { mode: 'width', value: pixelSize } }).render();
    writeFileSync(`assets/icons/${fileName}`, image.asPng());
}
