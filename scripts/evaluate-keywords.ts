import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { checkKeywords } from '../src/modules/safety/logic/keyword-filter';

const DEFAULT_DIRECTORY = 'test/keyword-cases';
const TIMED_PASS_COUNT = 20;
const TARGETS = { blockRecall: 62, falseBlocks: 0.5, supportRecall: 80 };

const rowSchema = z.object({
  text: z.string(),
  language: z.string(),
  expected: z.enum(['allow', 'block', 'support']),
  category: z.string().default('uncategorized'),
});

type Row = z.infer<typeof rowSchema>;

function readRows(directory: string): Row[] {
  const paths = readdirSync(directory)
    .filter((name) => name.endsWith('.jsonl'))
    .map((name) => join(directory, name));
  return paths.flatMap((path) =>
    readFileSync(path, 'utf8')
      .split('\n')
      .flatMap((line, index) => (line.trim() ? [parseRow(line, `${path}:${index + 1}`)] : []))
  );
}

function parseRow(line: string, location: string): Row {
  try {
    return rowSchema.parse(JSON.parse(line));
  } catch (error) {
    throw new Error(`Invalid row at ${location}`, { cause: error });
  }
}

function isCorrect(row: Row): boolean {
  return checkKeywords(row.text).verdict === row.expected;
}

/** Returns the recall for `block` and `support` rows, and the false-block rate for `allow` rows. */
function computeRate(rows: Row[], expected: Row['expected']): { percent: number; label: string } {
  const expectedRows = rows.filter((row) => row.expected === expected);
  const correctCount = expectedRows.filter(isCorrect).length;
  const count = expected === 'allow' ? expectedRows.length - correctCount : correctCount;
  const percent = (100 * count) / expectedRows.length;
  const label = `${percent.toFixed(1)}% (${count}/${expectedRows.length})`;
  return { percent, label: expectedRows.length > 0 ? label : '-' };
}

/** Uses the fastest pass, which other processes and JIT compilation affect least. */
function measureMillisecondsPerRow(rows: Row[]): number {
  const durations = Array.from({ length: TIMED_PASS_COUNT }, () => {
    const startTime = performance.now();
    rows.forEach(isCorrect);
    return performance.now() - startTime;
  });
  return Math.min(...durations) / rows.length;
}

function formatRates(rows: Row[]): Record<string, string> {
  return {
    'block recall': computeRate(rows, 'block').label,
    'false blocks': computeRate(rows, 'allow').label,
    'support recall': computeRate(rows, 'support').label,
  };
}

/** A rate with no rows is NaN, which misses no target. */
function missesTarget(rows: Row[]): boolean {
  return (
    computeRate(rows, 'block').percent < TARGETS.blockRecall ||
    computeRate(rows, 'allow').percent > TARGETS.falseBlocks ||
    computeRate(rows, 'support').percent < TARGETS.supportRecall
  );
}

function groupRows(rows: Row[], field: 'language' | 'category'): [string, Row[]][] {
  const values = [...new Set(rows.map((row) => row[field]))].sort();
  return values.map((value) => [value, rows.filter((row) => row[field] === value)]);
}

const { positionals, values: options } = parseArgs({
  allowPositionals: true,
  options: { errors: { type: 'boolean' } },
});
const directory = positionals[0] ?? DEFAULT_DIRECTORY;
const languages = groupRows(readRows(directory), 'language');
if (languages.length === 0) throw new Error(`No JSONL rows in ${directory}`);

const summary: Record<string, Record<string, string>> = {};
for (const [language, rows] of languages) {
  console.log(`Categories (${language})`);
  const categories = groupRows(rows, 'category');
  console.table(Object.fromEntries(categories.map(([name, group]) => [name, formatRates(group)])));
  for (const row of options.errors ? rows.filter((row) => !isCorrect(row)) : []) {
    console.log(`expected ${row.expected}, got ${checkKeywords(row.text).verdict}: ${row.text}`);
  }
  summary[language] = {
    ...formatRates(rows),
    'ms per row': measureMillisecondsPerRow(rows).toFixed(3),
    targets: missesTarget(rows) ? 'missed' : 'met',
  };
}
console.log('Languages');
console.table(summary);
process.exitCode = languages.some(([, rows]) => missesTarget(rows)) ? 1 : 0;
