/**
 * `npm run native:check`: what can be checked of modules/store-billing without either SDK. It
 * parses the Swift and Kotlin, compares their exported functions with types.ts, and asks Expo's
 * autolinking for the module. It does not check types.
 */
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

import type { StoreBillingModule } from '../../modules/store-billing/types';

const MODULE_DIRECTORY = 'modules/store-billing';

type FunctionName = keyof StoreBillingModule;

const SHARED_FUNCTIONS: FunctionName[] = [
  'configure',
  'getManageUrl',
  'getOffers',
  'getPurchases',
  'purchase',
];

type Platform = {
  name: string;
  language: string;
  filePattern: string;
  className: string;
  functionNames: FunctionName[];
};

const PLATFORMS: Platform[] = [
  {
    name: 'apple',
    language: 'swift',
    filePattern: 'ios/*.swift',
    className: 'StoreBilling::StoreBillingModule',
    functionNames: [...SHARED_FUNCTIONS, 'syncPurchases'],
  },
  {
    name: 'android',
    language: 'kotlin',
    filePattern: 'android/src/**/*.kt',
    className: 'app.loopling.storebilling.StoreBillingModule',
    functionNames: [...SHARED_FUNCTIONS, 'acknowledgePurchase'],
  },
];

function findSyntaxErrors(language: string, filePath: string): string[] {
  const root = parse(language, readFileSync(filePath, 'utf8')).root();
  // The parser reports an unexpected token as ERROR, and inserts a missing one with no text.
  return root
    .findAll({ rule: { any: [{ kind: 'ERROR' }, { regex: '^$' }] } })
    .map(node => `${filePath}:${node.range().start.line + 1}: syntax error at ${node.kind()}`);
}

function findMissingFunctions({ name, functionNames }: Platform, filePaths: string[]): string[] {
  const source = filePaths.map(filePath => readFileSync(filePath, 'utf8')).join('\n');
  return functionNames
    .filter(functionName => !source.includes(`Function("${functionName}")`))
    .map(functionName => `${name}: function ${functionName} is not exported`);
}

function findLinkingErrors({ name, className }: Platform): string[] {
  const output = execFileSync('expo-modules-autolinking', ['resolve', '-p', name, '--json'], {
    encoding: 'utf8',
  });
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(output);
  const linkedModule = modules.find(({ packageName }) => packageName === 'store-billing');
  const isLinked = JSON.stringify(linkedModule ?? {}).includes(`"${className}"`);
  return isLinked ? [] : [`${name}: autolinking did not resolve class ${className}`];
}

registerDynamicLanguage({ swift, kotlin });

const problems = PLATFORMS.flatMap(platform => {
  const filePaths = globSync(`${MODULE_DIRECTORY}/${platform.filePattern}`);
  return [
    ...filePaths.flatMap(filePath => findSyntaxErrors(platform.language, filePath)),
    ...findMissingFunctions(platform, filePaths),
    ...findLinkingErrors(platform),
  ];
});

console.log(
  problems.join('\n') || `${MODULE_DIRECTORY} parses and is autolinked on both platforms`
);
process.exitCode = problems.length > 0 ? 1 : 0;
