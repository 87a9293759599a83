/** Exports the iOS and Android bundles, and fails if one is too large or holds development code. */

import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './environment';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_SIZE = 8_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|e2e|test)\//;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

function exportBundles() {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    { cwd: ROOT_DIRECTORY, env: EXPO_ENVIRONMENT, stdio: 'inherit' },
  );
}

function readBundlePath(platform: string) {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  return path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

/** Returns the bundle's source files, relative to ROOT_DIRECTORY. */
function readSourcePaths(bundlePath: string) {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sourceMap.sources.map((source) => source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''));
}

function checkBundle(platform: string) {
  const bundlePath = readBundlePath(platform);
  const { size } = statSync(bundlePath);
  const sourcePaths = readSourcePaths(bundlePath);
  const developmentPaths = sourcePaths.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  console.log(`${platform}: ${size} bytes of bytecode from ${sourcePaths.length} source files`);

  assert(sourcePaths.includes('index.ts'), `${platform} source map does not list index.ts`);
  assert(developmentPaths.length === 0, `${platform} bundle holds ${developmentPaths.join(', ')}`);
  assert(
    size <= MAX_BYTECODE_SIZE,
    `${platform} bytecode must be <= ${MAX_BYTECODE_SIZE} bytes, got ${size}`,
  );
}

exportBundles();
PLATFORMS.forEach(checkBundle);
