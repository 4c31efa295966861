import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
/** Source map paths are relative to the repository root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks)\//;

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler for Linux is built for x64 only.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  execFileSync(
    'expo',
    [
      'export',
      ...platformArguments,
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  );
}

function findSourceMap(platform: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!fileName) {
    throw new Error(`${directory} holds no source map`);
  }
  return path.join(directory, fileName);
}

function checkBundle(platform: string): void {
  const sourceMapPath = findSourceMap(platform);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8')
  );
  if (!sources.includes('/src/createApp.tsx')) {
    throw new Error(
      `${sourceMapPath} does not list /src/createApp.tsx, so its paths cannot be checked`
    );
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERN.test(source)
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `the ${platform} bundle holds development code: ${developmentSources.join(', ')}`
    );
  }
  const megabytes = statSync(sourceMapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, no development code`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
