import fs from 'node:fs';
import path from 'node:path';

import { COMMAND_TIMEOUT_MS, createProjectCopy, deleteDirectory, runCommand } from './project';

const LAYER_DIRECTORIES = [
  'src/domain',
  'src/storage',
  'src/state',
  'src/ui',
  'src/widget',
  'src/adapters',
];
const ALL_DIRECTORIES = ['src', ...LAYER_DIRECTORIES, 'dev', 'test'];

const FORBIDDEN_IMPORTS = {
  'src/domain': ['src/storage', 'src/state', 'src/ui', 'src/widget', 'src/adapters', 'dev', 'test'],
  'src/storage': ['src/state', 'src/ui', 'src/widget', 'src/adapters', 'dev', 'test'],
  'src/state': ['src/ui', 'src/widget', 'src/adapters', 'dev', 'test'],
  'src/ui': ['src/adapters', 'dev', 'test'],
  'src/widget': ['src/adapters', 'dev', 'test'],
  'src/adapters': ['dev', 'test'],
  src: ['src/adapters', 'dev', 'test'],
};

const ALLOWED_IMPORTS = {
  'src/storage': ['src/domain', 'src'],
  'src/state': ['src/storage'],
  'src/ui': ['src/state', 'src/domain'],
  'src/adapters': ['src/ui', 'src/widget'],
  dev: ['src'],
};

const NETWORK_STATEMENTS = [
  ["fetch('/');", 'no-restricted-globals'],
  ['export const request = new XMLHttpRequest();', 'no-restricted-globals'],
  ["export const socket = new WebSocket('/');", 'no-restricted-globals'],
  ["globalThis.fetch('/');", 'no-restricted-properties'],
  ["export { fetch } from 'expo/fetch';", 'no-restricted-imports'],
];

function createImportCases(importsByDirectory) {
  return Object.entries(importsByDirectory).flatMap(([directory, importedDirectories]) =>
    importedDirectories.map((importedDirectory) => ({
      directory,
      source: `export { value } from './${path.posix.relative(directory, `${importedDirectory}/target`)}';`,
    })),
  );
}

function createPackageCases(directory, packageNames) {
  return packageNames.map((packageName) => ({
    directory,
    source: `export * as library from '${packageName}';`,
    ruleId: 'no-restricted-imports',
  }));
}

const REJECTED_CASES = [
  ...createImportCases(FORBIDDEN_IMPORTS).map((lintCase) => ({
    ...lintCase,
    ruleId: 'import/no-restricted-paths',
  })),
  ...['src', ...LAYER_DIRECTORIES].flatMap((directory) =>
    NETWORK_STATEMENTS.map(([source, ruleId]) => ({ directory, source, ruleId })),
  ),
  ...createPackageCases('src/domain', ['react', 'react-native', 'expo-haptics', 'date-fns', 'zod']),
  ...createPackageCases('src/ui', ['date-fns', 'zod', 'lucide-react-native']),
];
const ACCEPTED_CASES = createImportCases(ALLOWED_IMPORTS);
const ALL_CASES = [...REJECTED_CASES, ...ACCEPTED_CASES];

let projectDirectory;
let lintResults;

function getFileName(lintCase) {
  return `case${ALL_CASES.indexOf(lintCase)}.ts`;
}

function writeSource(directory, fileName, source) {
  fs.mkdirSync(path.join(projectDirectory, directory), { recursive: true });
  fs.writeFileSync(path.join(projectDirectory, directory, fileName), source);
}

function runEslint() {
  try {
    return runCommand('eslint', ['--format', 'json', '.'], projectDirectory);
  } catch (error) {
    // Exit code 1 means lint errors; 2 means that ESLint itself failed.
    if (error.status !== 1) throw error;
    return error.stdout;
  }
}

function listViolatedRules(lintCase) {
  const result = lintResults.find(
    ({ filePath }) => path.basename(filePath) === getFileName(lintCase),
  );
  return result.messages.map(({ ruleId }) => ruleId);
}

beforeAll(() => {
  projectDirectory = createProjectCopy(['eslint.config.js', 'package.json', 'tsconfig.json']);
  for (const directory of ALL_DIRECTORIES)
    writeSource(directory, 'target.ts', 'export const value = 1;');
  for (const lintCase of ALL_CASES)
    writeSource(lintCase.directory, getFileName(lintCase), lintCase.source);
  lintResults = JSON.parse(runEslint());
}, COMMAND_TIMEOUT_MS);

afterAll(() => deleteDirectory(projectDirectory));

test.each(REJECTED_CASES)('ESLint rejects in $directory: $source', (lintCase) => {
  expect(listViolatedRules(lintCase)).toContain(lintCase.ruleId);
});

test.each(ACCEPTED_CASES)('ESLint accepts in $directory: $source', (lintCase) => {
  expect(listViolatedRules(lintCase)).toEqual([]);
});
