import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { tokens } from '@/tokens';

const MAX_BUNDLE_BYTES = 6_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const ICON_FONT_COUNT = 1;

interface PlatformExport {
    bundle: string;
    assets: { path: string; ext: string }[];
}

const readExportJson = (path: string) => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));
const formatMegabytes = (byteCount: number) => `${(byteCount / 1e6).toFixed(2)} MB`;

for (const platform of ['ios', 'android']) {
    const { bundle, assets }: PlatformExport = readExportJson('metadata.json').fileMetadata[platform];
    const bytecode = readFileSync(`dist/${bundle}`);
    const sources: string[] = readExportJson(`${bundle}.map`).sources;
    const projectSources = sources.filter((path) => !path.includes('node_modules'));
    const toolingSources = projectSources.filter((path) => /^\/(test|dev|scripts)\//.test(path));
    const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
    const assetBytes = assets.reduce((sum, asset) => sum + statSync(`dist/${asset.path}`).size, 0);

    assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC_NUMBER, `${bundle} is not Hermes bytecode`);
    assert.ok(projectSources.includes('/src/App.tsx'), `${bundle}.map does not list /src/App.tsx`);
    assert.deepEqual(toolingSources, [], `${bundle} contains development code`);
    assert.ok(
        bytecode.length < MAX_BUNDLE_BYTES,
        `${bundle} has ${bytecode.length} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
    assert.equal(
        fontCount,
        Object.keys(tokens.font).length + ICON_FONT_COUNT,
        `${platform} has an unused or missing font`,
    );
    console.log(
        `${platform}: ${formatMegabytes(bytecode.length)} of bytecode, ${formatMegabytes(assetBytes)} of assets`,
    );
}
