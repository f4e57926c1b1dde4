import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { OFFLINE_EXPO_ENVIRONMENT } from '../dev/automation/build-preview';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_SIZE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|bench|scripts)\/|^\/?(app|src)\/.*\.test\.tsx?$/;

// The Hermes compiler for Linux is published for x64 only.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

function findBundleProblems(bundlePath: string): string[] {
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundlePath));
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  console.log(`${bundlePath}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.some((source) => /^\/?src\/app-root\.tsx$/.test(source)))
    problems.push('source map paths are not relative to the project root');
  if (size > MAX_BUNDLE_SIZE_BYTES) problems.push(`size ${size} exceeds ${MAX_BUNDLE_SIZE_BYTES} bytes`);
  return problems;
}

const exportArguments = [
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
];
execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...exportArguments, ...(canCompileBytecode ? [] : ['--no-bytecode'])],
  {
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
    stdio: 'inherit',
  },
);

for (const [platform, { bundle }] of Object.entries(readJson<ExportMetadata>('metadata.json').fileMetadata)) {
  for (const problem of findBundleProblems(bundle)) {
    console.error(`${platform} bundle: ${problem}`);
    process.exitCode = 1;
  }
}
