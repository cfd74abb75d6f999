import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { memoize } from 'es-toolkit';

import { EXTRACTION_ERROR_CODES } from '@/features/extraction/extraction-error';

// These checks need neither Xcode nor the Android SDK. They do not check types.

registerDynamicLanguage({ kotlin, swift });

const SOURCE_PATHS = readdirSync(__dirname, { recursive: true, encoding: 'utf8' }).filter((file) =>
  /\.(?:swift|kt)$/.test(file),
);

const DOCUMENT_READER = {
  name: 'DocumentReader',
  adapter: 'extraction/device/device-document-reader.ts',
};
const STORE_BILLING = { name: 'StoreBilling', adapter: 'billing/store/store-billing.ts' };
const LANGUAGE_MODEL = {
  name: 'LanguageModel',
  adapter: 'generation/on-device/device-language-model.ts',
};

function readNativeSource(fileName: string) {
  const sourcePath = SOURCE_PATHS.find((file) => path.basename(file) === fileName);
  return readFileSync(path.join(__dirname, sourcePath!), 'utf8');
}

function readFeatureSource(relativePath: string) {
  return readFileSync(path.join(__dirname, '../src/features', relativePath), 'utf8');
}

function listMatches(source: string, pattern: RegExp) {
  return [...source.matchAll(pattern)].map(([, name]) => name).sort();
}

/** The parser marks unexpected tokens as `ERROR`, and inserts an empty node for a missing one. */
function listSyntaxErrorLines(node: SgNode): number[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node.range().start.line + 1];
  return node.children().flatMap(listSyntaxErrorLines);
}

const listLinkedPackages = memoize((platform: 'apple' | 'android') => {
  const cliArguments = [
    require.resolve('expo/bin/autolinking'),
    'resolve',
    '--json',
    '-p',
    platform,
  ];
  const output = execFileSync(process.execPath, cliArguments, {
    cwd: path.dirname(__dirname),
    encoding: 'utf8',
  });
  return JSON.parse(output).modules;
});

function findLinkedPackage(platform: 'apple' | 'android', name: string) {
  return listLinkedPackages(platform).find(({ packageName }) => packageName === name);
}

describe('syntax', () => {
  it.each(SOURCE_PATHS)('%s parses', (sourcePath) => {
    const source = readFileSync(path.join(__dirname, sourcePath), 'utf8');
    const language = sourcePath.endsWith('.kt') ? 'kotlin' : 'swift';

    expect(listSyntaxErrorLines(parse(language, source).root())).toEqual([]);
  });

  it.each([
    ['swift', 'func getCount() -> Int { return max(1, 2 }'],
    ['kotlin', 'fun getCount(): Int { return maxOf(1, 2 }'],
  ])('reports an unclosed parenthesis in %s', (language, source) => {
    expect(listSyntaxErrorLines(parse(language, source).root())).toContain(1);
  });
});

describe('autolinking', () => {
  it.each(['backup-exclusion', 'document-reader', 'language-model', 'store-billing'])(
    'links %s on iOS to a class that exists',
    (name) => {
      const className = findLinkedPackage('apple', name).modules[0].class;

      expect(readNativeSource(`${className}.swift`)).toContain(
        `public final class ${className}: Module`,
      );
    },
  );

  it.each(['document-reader', 'store-billing'])(
    'links %s on Android to a class that exists',
    (name) => {
      const { classifier } = findLinkedPackage('android', name).projects[0].modules[0];
      const source = readNativeSource(`${classifier.split('.').at(-1)}.kt`);

      const [packageName] = listMatches(source, /^package (\S+)/gm);
      const [className] = listMatches(source, /^class (\w+) : Module\(\)/gm);
      expect(`${packageName}.${className}`).toBe(classifier);
    },
  );

  it('leaves Google sign-in out of the iOS app', () => {
    expect(findLinkedPackage('apple', '@react-native-google-signin/google-signin')).toBeUndefined();
  });
});

describe.each([
  { ...DOCUMENT_READER, fileName: 'DocumentReaderModule.swift' },
  { ...DOCUMENT_READER, fileName: 'DocumentReaderModule.kt' },
  { ...STORE_BILLING, fileName: 'StoreBillingModule.swift' },
  { ...STORE_BILLING, fileName: 'StoreBillingModule.kt' },
  { ...LANGUAGE_MODEL, fileName: 'LanguageModelModule.swift' },
])('$fileName', ({ name, adapter, fileName }) => {
  const nativeSource = readNativeSource(fileName);
  const adapterSource = readFeatureSource(adapter);

  /** `pattern` captures a function's name and its parameter list, where each has one colon. */
  function countParameters(source: string, pattern: RegExp) {
    return Object.fromEntries(
      [...source.matchAll(pattern)].map(([, functionName, parameters]) => [
        functionName,
        parameters!.split(':').length - 1,
      ]),
    );
  }

  it('registers the name that TypeScript requires', () => {
    expect(nativeSource).toContain(`Name("${name}")`);
    expect(adapterSource).toContain(`requireOptionalNativeModule<${name}Module>('${name}')`);
  });

  it('exports the functions that TypeScript calls, with as many parameters', () => {
    const [moduleType] = listMatches(adapterSource, /^type \w+Module = \{(.*?)^\};/gms);
    const expected = countParameters(moduleType!, /(\w+): \(([^()]*)\) => Promise/g);

    expect(expected).not.toEqual({});
    expect(countParameters(nativeSource, /AsyncFunction\("(\w+)"\).*?\{(.*?)->/g)).toEqual(
      expected,
    );
  });

  it('declares the events that TypeScript listens to', () => {
    expect(listMatches(nativeSource, /Events\("(\w+)"\)/g)).toEqual(
      listMatches(adapterSource, /addListener\('(\w+)'/g),
    );
  });
});

describe('constants shared with TypeScript', () => {
  it.each(['ExtractionErrorCode.swift', 'ExtractionErrorCode.kt'])(
    '%s lists the extraction error codes',
    (fileName) => {
      const codes = listMatches(readNativeSource(fileName), /([A-Z]+_[A-Z_]+)/g);

      expect(codes).toEqual([...EXTRACTION_ERROR_CODES].sort());
    },
  );

  it.each([
    ['BackupExclusionModule.swift', 'page-images'],
    ['DocumentReaderModule.swift', 'rendered-pages'],
    ['DocumentReaderModule.kt', 'rendered-pages'],
  ])('%s and the image store both use the directory %s', (fileName, directoryName) => {
    expect(readNativeSource(fileName)).toContain(`"${directoryName}"`);
    expect(readFeatureSource('extraction/device/device-image-store.ts')).toContain(
      `'${directoryName}'`,
    );
  });
});
