// Collects the license notices of the runtime dependencies, which the Parent Guide shows.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import lockFile from '../package-lock.json';

const OUTPUT_PATH = 'assets/notices.generated.json';
/** The typeface, the illustrations and the icons, which the list starts with. */
const ARTWORK_PACKAGES = [
  '@expo-google-fonts/nunito',
  '@iconify-icons/fluent-emoji-flat',
  'lucide-react-native',
];
const NOTICE_FILE_NAME = /^(licen[cs]e|notice|copying)/i;

/** Supplies the terms for a package that is published without a license file. */
const TERMS_PATHS: Record<string, string> = {
  'Apache-2.0': 'node_modules/typescript/LICENSE.txt',
  ISC: 'node_modules/semver/LICENSE',
  MIT: 'node_modules/react/LICENSE',
};

type Author = string | { name: string };

interface Manifest {
  name: string;
  license?: string;
  author?: Author;
  /** An Iconify package names the artwork's author here. */
  iconSetInfo?: { author: Author };
}

interface Notice {
  name: string;
  license: string;
  /** Hermes stores equal strings once, so the terms that most notices share cost no space. */
  paragraphs: string[];
}

function readParagraphs(path: string): string[] {
  return readFileSync(path, 'utf8')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function createStandardParagraphs({ name, license = '', ...manifest }: Manifest): string[] {
  const author = manifest.iconSetInfo?.author ?? manifest.author ?? `the authors of ${name}`;
  const termsPath = TERMS_PATHS[license];
  const terms = termsPath ? readParagraphs(termsPath) : [license];
  return [
    `Copyright (c) ${typeof author === 'string' ? author : author.name}`,
    ...terms.filter((paragraph) => !paragraph.startsWith('Copyright')),
  ];
}

function readNotice(directory: string): Notice {
  const manifest: Manifest = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
  const paragraphs = readdirSync(directory)
    .filter((fileName) => NOTICE_FILE_NAME.test(fileName))
    .flatMap((fileName) => readParagraphs(`${directory}/${fileName}`));
  return {
    name: manifest.name,
    license: manifest.license ?? '',
    paragraphs: paragraphs.length > 0 ? paragraphs : createStandardParagraphs(manifest),
  };
}

function compareNotices(first: Notice, second: Notice): number {
  const getRank = ({ name }: Notice): number => (ARTWORK_PACKAGES.includes(name) ? 0 : 1);
  return getRank(first) - getRank(second) || first.name.localeCompare(second.name, 'en');
}

const notices = Object.entries(lockFile.packages)
  .filter(([directory]) => directory.startsWith('node_modules/'))
  .filter(([, entry]) => !['dev', 'devOptional', 'optional', 'link'].some((key) => key in entry))
  .map(([directory]) => readNotice(directory))
  .sort(compareNotices);

// Versions of one package usually have the same notice.
const uniqueNotices = new Map(notices.map((notice) => [JSON.stringify(notice), notice]));
writeFileSync(OUTPUT_PATH, JSON.stringify([...uniqueNotices.values()]));
