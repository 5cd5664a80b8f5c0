// Exports the iOS and Android bundles, and fails if either contains development code, test code or the whole of Paper.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|benchmarks)\/|^\/(app|src)\/.*(\/__tests__\/|\.test\.tsx?$)/;
const PAPER_INDEX_PATTERN = /\/react-native-paper\/(src|lib\/module)\/index\./;
// The Hermes compiler's only Linux build is for x64.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

function readSourcePaths(bundleDirectory: string): string[] {
    return readdirSync(bundleDirectory)
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);
}

const outputDirectory = createTemporaryDirectory();
runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    outputDirectory,
]);

for (const platform of PLATFORMS) {
    const sourcePaths = readSourcePaths(path.join(outputDirectory, '_expo/static/js', platform));
    assert(sourcePaths.includes('/index.tsx'), `The ${platform} source map does not list /index.tsx, so its path format changed.`);

    const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
    assert(developmentPaths.length === 0, `The ${platform} bundle contains development files: ${developmentPaths.join(', ')}`);
    assert(
        !sourcePaths.some((sourcePath) => PAPER_INDEX_PATTERN.test(sourcePath)),
        `The ${platform} bundle contains all of react-native-paper, because its Babel plugin has no mapping for an imported name.`
    );
    console.log(`${platform}: ${sourcePaths.length} modules, no development files`);
}
