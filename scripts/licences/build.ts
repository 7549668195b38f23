/** `npm run licences:build`: collects the Licences page from the installed packages and the fonts. */
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { findPackageJSON } from 'node:module';
import path from 'node:path';

import type { LicenceEntry } from '../../src/features/settings/licenceEntry';

const OUTPUT_PATH = 'src/features/settings/generated/licences.json';

/** Dependencies that run only on the developer's computer. Their own dependencies are skipped too. */
const BUILD_TOOL_PATTERN = new RegExp(
  [
    '^@types/',
    '^@babel/(?!runtime$)',
    '^@testing-library/',
    '^@expo/(cli|config|env|fingerprint|image-utils|local-build-cache|metro$|metro-config|schema-utils|require-utils)',
    '^@react-native/(babel|codegen|community-cli|gradle)',
    '^(babel-|metro-(?!runtime))',
    '^(expo-modules-(autolinking|cli)|flow-parser|hermes-compiler|yargs|commander|glob|tinyglobby)$',
  ].join('|')
);

type Manifest = { name: string; license?: string; dependencies?: Record<string, string> };

const readManifest = (filePath: string): Manifest => JSON.parse(readFileSync(filePath, 'utf8'));

function readPackageLicence(manifestPath: string): LicenceEntry {
  const { name, license = 'See text' } = readManifest(manifestPath);
  const directory = path.dirname(manifestPath);
  const fileName = readdirSync(directory).find(candidate => /^licen[cs]e/i.test(candidate));
  const text = fileName
    ? readFileSync(path.join(directory, fileName), 'utf8')
    : `Published under the ${license} licence. The package includes no licence file.`;
  return { name, licence: license, text };
}

/** The manifest path of each direct and indirect dependency of the app, by package name. */
function collectDependencies(manifestPath: string, pathsByName = new Map<string, string>()) {
  for (const name of Object.keys(readManifest(manifestPath).dependencies ?? {})) {
    if (pathsByName.has(name) || BUILD_TOOL_PATTERN.test(name)) continue;
    const dependencyPath = findPackageJSON(name, manifestPath);
    if (!dependencyPath || !existsSync(dependencyPath)) {
      throw new Error(`dependency ${name} of ${manifestPath} is not installed`);
    }
    pathsByName.set(name, dependencyPath);
    collectDependencies(dependencyPath, pathsByName);
  }
  return pathsByName;
}

function readFontLicence(name: string, fileName: string): LicenceEntry {
  const text = readFileSync(`assets/fonts/${fileName}`, 'utf8');
  return { name, licence: 'SIL Open Font License 1.1', text };
}

const assets = [
  readFontLicence('Open Sauce One', 'OpenSauceOne-LICENSE.txt'),
  readFontLicence('JetBrains Mono NL', 'JetBrainsMono-LICENSE.txt'),
  { ...readPackageLicence(require.resolve('feather-icons/package.json')), name: 'Feather icons' },
];
const packages = [...collectDependencies(path.resolve('package.json')).values()]
  .map(readPackageLicence)
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify({ assets, packages }));
console.log(`Wrote ${assets.length + packages.length} licences to ${OUTPUT_PATH}`);
