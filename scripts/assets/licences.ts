import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { LicenceFile } from '@/features/settings/licences';

import { ROOT } from '../lib/paths';

const OUTPUT = join(ROOT, 'src/features/settings/licence-texts.json');

/** The texts that the credits refer to, for parts that do not come from npm. */
const DOCUMENTS = {
  'LGPL 3': 'assets/licences/LGPL-3.0.txt',
  'GPL 3': 'assets/licences/GPL-3.0.txt',
  'Apache 2.0': 'assets/licences/Apache-2.0.txt',
  'BSD 3-Clause': 'assets/licences/BSD-3-Clause.txt',
  'Open Font License 1.1': 'src/features/export/stamp-font-licence.txt',
};

/** Dependencies of the libraries that run only while building. The bundle check proves that. */
const BUILD_TOOLS = new RegExp(
  `^(${[
    '@babel/(?!runtime$).*',
    '@expo/(cli|config.*|env|fingerprint|image-utils|local-build.*|metro|metro-config|schema-utils)',
    '@react-native/(codegen|community-cli-plugin|gradle-plugin)',
    '@types/.*',
    'babel-.*',
    'commander|convert-source-map|expo-build-properties|expo-modules-autolinking|hermes-compiler',
    'follow-redirects|form-data|https-proxy-agent|meow|metro-source-map|react-devtools-core',
    'schema-utils|tinyglobby|ws|xml2js|yargs',
  ].join('|')})$`,
);

type Manifest = { name: string; license?: string; dependencies?: Record<string, string> };

const manifestIn = (folder: string): Manifest =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

function folderOf(name: string, from: string): string {
  const folder = join(from, 'node_modules', name);
  if (existsSync(folder)) return folder;
  if (from === dirname(from)) throw new Error(`${name} is not installed. Run: npm ci`);
  return folderOf(name, dirname(from));
}

/** The folder of each package that the app depends on, by name; the nearest of several versions. */
function shippedPackages(): [name: string, folder: string][] {
  const folders = new Set([ROOT]);
  const byName = new Map<string, string>();
  for (const from of folders) {
    for (const name of Object.keys(manifestIn(from).dependencies ?? {})) {
      if (BUILD_TOOLS.test(name)) continue;
      const folder = folderOf(name, from);
      folders.add(folder);
      if (!byName.has(name)) byName.set(name, folder);
    }
  }
  return [...byName].sort(([a], [b]) => (a < b ? -1 : 1));
}

function licenceTextIn(folder: string): string {
  return readdirSync(folder)
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .sort()
    .map((file) => readFileSync(join(folder, file), 'utf8'))
    .join('\n\n');
}

export function collectLicences(): LicenceFile {
  const indexes = new Map<string, number>();

  /** Most licences differ only in their first lines, so each paragraph is stored once. */
  function store(text: string): number[] {
    const paragraphs = text.split(/\n\s*\n/).map((part) => part.replace(/\s+/g, ' ').trim());
    return paragraphs.filter(Boolean).map((paragraph) => {
      const index = indexes.get(paragraph) ?? indexes.size;
      indexes.set(paragraph, index);
      return index;
    });
  }

  const documents = Object.entries(DOCUMENTS).map(([name, path]) => ({
    name,
    text: store(readFileSync(join(ROOT, path), 'utf8')),
  }));
  const libraries = shippedPackages().map(([name, folder]) => {
    const licence = manifestIn(folder).license;
    const text = store(licenceTextIn(folder));
    if (!licence && text.length === 0) throw new Error(`${name} names no licence`);
    return { name, licence, text };
  });
  return { documents, libraries, paragraphs: [...indexes.keys()] };
}

export async function writeLicences(): Promise<void> {
  const { format, resolveConfig } = await import('prettier');
  const style = { ...(await resolveConfig(OUTPUT)), filepath: OUTPUT };
  writeFileSync(OUTPUT, await format(JSON.stringify(collectLicences()), style));
}
