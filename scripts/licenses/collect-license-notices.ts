import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { groupBy, sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { readLicense } from '../lexicon/read-senses';

type PackageNotice = { name: string; license: string; text: string };

/** One licence text and the packages that share it. */
type LicenseNotice = { packages: Omit<PackageNotice, 'text'>[]; text: string };

const lockfileSchema = z.object({
  packages: z.record(
    z.string(),
    z.object({
      license: z.string().optional(),
      dependencies: z.record(z.string(), z.string()).default({}),
    }),
  ),
});

type LockedPackages = z.infer<typeof lockfileSchema>['packages'];

const NOTICE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

/** Runtime packages declare these as dependencies, but they run only on the build machine. */
const BUILD_TOOL_PATTERNS = [
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build-.*|metro.*|prebuild-config)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@babel\/(?!runtime$)|@types\/|babel-)/,
  /^(expo-build-properties|expo-modules-autolinking|hermes-compiler|metro-source-map)$/,
  /^(chalk|commander|comment-json|lightningcss|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];

/** Reads the notices of the production dependencies. Paths are relative to the project root. */
export function collectLicenseNotices(): LicenseNotice[] {
  const { packages } = lockfileSchema.parse(JSON.parse(readFileSync('package-lock.json', 'utf8')));
  const notices = [
    ...listRuntimePackagePaths(packages).map((packagePath) => readNotice(packages, packagePath)),
    ...listAndroidNotices(),
    // assets/lexicon.json is derived from it.
    { name: 'WordNet', license: 'WordNet 3.1', text: unwrapText(readLicense()) },
  ];
  const uniqueNotices = sortBy(
    uniqBy(notices, ({ name }) => name),
    ['name'],
  );

  return Object.entries(groupBy(uniqueNotices, ({ text }) => text)).map(([text, group]) => ({
    packages: group.map(({ name, license }) => ({ name, license })),
    text,
  }));
}

function listRuntimePackagePaths(packages: LockedPackages): string[] {
  const packagePaths = new Set<string>();

  function addDependencies(parentPath: string): void {
    for (const name of Object.keys(packages[parentPath]?.dependencies ?? {})) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      const nestedPath = `${parentPath}/node_modules/${name}`;
      const packagePath = nestedPath in packages ? nestedPath : `node_modules/${name}`;
      if (packagePaths.has(packagePath)) continue;
      packagePaths.add(packagePath);
      addDependencies(packagePath);
    }
  }

  // The lockfile lists the project itself under the empty path.
  addDependencies('');
  return [...packagePaths];
}

function readNotice(packages: LockedPackages, packagePath: string): PackageNotice {
  const license = packages[packagePath]?.license;
  if (license === undefined) throw new Error(`package-lock.json has no license for ${packagePath}`);

  const text = readdirSync(packagePath)
    .filter((fileName) => NOTICE_FILE_PATTERN.test(fileName))
    .map((fileName) => readUnwrappedText(path.join(packagePath, fileName)))
    .join('\n\n');
  return {
    name: packagePath.replace(/^.*node_modules\//, ''),
    license,
    text:
      text || `Released under the ${license} licence. The package includes no notice of its own.`,
  };
}

/** The lockfile omits Maven libraries. Their standard licence texts are read from npm packages. */
function listAndroidNotices(): PackageNotice[] {
  const apacheText = readUnwrappedText('node_modules/typescript/LICENSE.txt');
  const bouncyCastleText = readUnwrappedText('node_modules/react/LICENSE').replace(
    /^Copyright .*$/m,
    'Copyright (c) 2000-2023 The Legion of the Bouncy Castle Inc. (https://www.bouncycastle.org)',
  );
  return [
    { name: 'AndroidX', license: 'Apache-2.0', text: apacheText },
    { name: 'Bouncy Castle', license: 'MIT', text: bouncyCastleText },
    { name: 'Kotlin', license: 'Apache-2.0', text: apacheText },
    { name: 'PdfBox-Android', license: 'Apache-2.0', text: apacheText },
  ];
}

function readUnwrappedText(filePath: string): string {
  return unwrapText(readFileSync(filePath, 'utf8'));
}

/** Joins the lines of each paragraph, which would otherwise wrap twice on a phone. */
function unwrapText(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}
