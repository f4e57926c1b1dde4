import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { OFFLINE_EXPO_ENVIRONMENT } from '../dev/automation/build-preview';
import packageManifest from '../package.json';
import type { LicenseCatalog, LicensedWork } from '../src/features/settings/license-catalog';

const OUTPUT_PATH = 'src/features/settings/licenses.generated.json';
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^licen[cs]e(\.md|\.txt)?$/i;
const COPYRIGHT_LINE_PATTERN = /^[ \t]*Copyright (?:\(c\)|©|\d{4}).*$/gim;

const FONTS = [
  { name: 'IBM Plex Mono', packageName: 'ibm-plex-mono', license: 'OFL-1.1' },
  { name: 'Inter', packageName: 'inter', license: 'OFL-1.1' },
  { name: 'Material Symbols', packageName: 'material-symbols', license: 'Apache-2.0' },
  { name: 'Newsreader', packageName: 'newsreader', license: 'OFL-1.1' },
];

const DATA_CREDITS = [
  createCredit('Natural Earth', 'Public domain', 'The world map is made with Natural Earth, naturalearthdata.com.'),
  createCredit(
    'Unicode CLDR',
    'Unicode-3.0',
    'Country names come from the Unicode Common Locale Data Repository. Copyright © Unicode, Inc. Its terms are at unicode.org/license.txt.',
  ),
];

/** Libraries that CocoaPods or Gradle add to the app, and that therefore appear in no JavaScript bundle. */
const NATIVE_CREDITS = [
  createCredit('AndroidPdfViewer', 'Apache-2.0', 'Shows PDFs on Android. github.com/zacharee/AndroidPdfViewer'),
  createCredit('Glide', 'BSD-2-Clause, MIT and Apache-2.0', 'Shows pictures on Android. github.com/bumptech/glide'),
  createCredit('Hermes', 'MIT', 'Runs JavaScript. github.com/facebook/hermes'),
  createCredit('OpenSSL', 'Apache-2.0', 'Encrypts backups and hashes the PIN. openssl.org'),
  createCredit('PDFium', 'BSD-3-Clause', 'Draws PDFs on Android. pdfium.googlesource.com'),
  createCredit('SDWebImage', 'MIT', 'Shows pictures on iOS. github.com/SDWebImage/SDWebImage'),
  createCredit('SQLite', 'Public domain', 'Stores your journal. sqlite.org'),
];

const texts: string[] = [];

function createCredit(name: string, license: string, notice: string): LicensedWork {
  return { name, license, notice, textIndex: null };
}

/** Separates the copyright lines from the terms, so that equal terms are stored once. */
function readLicenseFile(filePath: string): Pick<LicensedWork, 'notice' | 'textIndex'> {
  const content = readFileSync(filePath, 'utf8');
  const notice = (content.match(COPYRIGHT_LINE_PATTERN) ?? []).map((line) => line.trim()).join('\n');
  const paragraphs = content.replace(COPYRIGHT_LINE_PATTERN, '').split(/\n\s*\n/);
  const text = paragraphs
    .map((paragraph) =>
      paragraph
        .replace(/-{4,}|={4,}|^#+/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');
  if (!texts.includes(text)) texts.push(text);
  return { notice, textIndex: texts.indexOf(text) };
}

function readPackage(directory: string): LicensedWork {
  const manifestText = readFileSync(path.join(directory, 'package.json'), 'utf8');
  const { name, license } = JSON.parse(manifestText) as { name: string; license?: unknown };
  if (typeof license !== 'string') throw new Error(`${directory}/package.json has no license string`);
  const fileName = readdirSync(directory).find((entryName) => LICENSE_FILE_PATTERN.test(entryName));
  if (!fileName) return createCredit(name, license, `Its terms are at spdx.org/licenses/${license}.`);
  return { name, license, ...readLicenseFile(path.join(directory, fileName)) };
}

/** Exports the iOS and Android bundles, and returns the directory of each package that contributes a module. */
function listBundledPackageDirectories(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'daymark-licenses-'));
  try {
    const exportArguments = ['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, NODE_ENV: 'production' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.map'))
      .map((fileName) => readFileSync(path.join(outputDirectory, fileName), 'utf8'))
      .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources)
      .flatMap((sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? []);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function readShippedPackages(): LicensedWork[] {
  const dependencyDirectories = Object.keys(packageManifest.dependencies).map((name) => `node_modules/${name}`);
  const directories = [...new Set([...dependencyDirectories, ...listBundledPackageDirectories()])].sort();
  const worksByName = new Map(directories.map(readPackage).map((work) => [work.name, work]));
  return [...worksByName.values()].sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

const catalog: LicenseCatalog = {
  sections: [
    {
      title: 'Data',
      works: [
        ...DATA_CREDITS,
        { ...readPackage('node_modules/@rapideditor/country-coder'), name: 'Country borders: country-coder' },
        { ...readPackage('node_modules/country-flag-icons'), name: 'Flags: country-flag-icons' },
      ],
    },
    {
      title: 'Fonts',
      works: FONTS.map(({ name, packageName, license }) => ({
        name,
        license,
        ...readLicenseFile(`node_modules/@expo-google-fonts/${packageName}/LICENSE_FONT`),
      })),
    },
    { title: 'Native libraries', works: NATIVE_CREDITS },
    { title: 'Packages', works: readShippedPackages() },
  ],
  texts,
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalog)}\n`);
console.log(`Wrote ${catalog.sections.flatMap(({ works }) => works).length} works to ${OUTPUT_PATH}`);
