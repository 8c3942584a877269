import assert from 'node:assert/strict';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { MOBILE_DIRECTORY, OUTPUT_DIRECTORY } from '../lib/paths';
import { runExpo } from './expo';

const FORBIDDEN_SOURCE_PATTERN =
  /apps\/mobile\/(dev|testing)\/|node_modules\/(react-native-web|react-dom|hash-wasm|@noble|@sqlite\.org)\//;

async function exportBundle(platform: string): Promise<string> {
  const outputDirectory = path.join(MOBILE_DIRECTORY, '.output', platform);
  // A cache of its own keeps the example server address out of a later release build.
  const cacheDirectory = path.join(OUTPUT_DIRECTORY, 'metro-cache-phone');
  await mkdir(cacheDirectory, { recursive: true });
  const args = ['export', `--platform=${platform}`, `--output-dir=${outputDirectory}`];
  await runExpo([...args, '--no-bytecode', '--no-minify', '--source-maps'], {
    TMPDIR: cacheDirectory,
  });
  return path.join(outputDirectory, '_expo/static/js', platform);
}

/** Builds the release bundle and returns its path. */
export async function checkBundle(platform: string): Promise<string> {
  const bundleDirectory = await exportBundle(platform);
  const mapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  assert(mapName, `${bundleDirectory} has no source map`);
  const sourceMap = await readFile(path.join(bundleDirectory, mapName), 'utf8');
  const { sources }: { sources: string[] } = JSON.parse(sourceMap);

  assert(
    sources.some((source) => source.endsWith('apps/mobile/src/platform/native/index.ts')),
    `The ${platform} bundle lacks the native adapters`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  return path.join(bundleDirectory, path.basename(mapName, '.map'));
}
