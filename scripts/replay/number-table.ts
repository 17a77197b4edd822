import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';

import { countText } from '@/utils/format';

/** The lowest and highest value that a column may hold. */
export type Range = readonly [number, number];

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** How loggers and spreadsheets write that they have no value. */
const NO_VALUE = /^([+-]?(nan|inf|infinity)|null|none|nil|undefined|#?n\/?a|-*)$/i;
const NAMED_LINES = 5;

type Line = { number: number; cells: string[] };

export type NumberTable<Required extends string, Optional extends string> = {
  rows: (Record<Required, number> & Record<Optional, number | null>)[];
  /** A sentence for each kind of thing that was left out. */
  skipped: string[];
};

function readLines(path: string): Line[] {
  const lines: Line[] = [];
  parse(readFileSync(path), {
    bom: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_error: true,
    on_record(cells: string[]) {
      lines.push({
        number: lines.length + 1,
        cells: cells.map((cell) => cell.trim().replace(/^"(.*)"$/, '$1')),
      });
      return null;
    },
    on_skip(error) {
      // A quote that is still open has swallowed the rest, unless the file ends in that line.
      if (Number(error?.lines) > lines.length + 1)
        throw new Error(`${path} line ${lines.length + 1}: ${error?.message}`);
      lines.push({ number: lines.length + 1, cells: ['"'] });
    },
  });
  return lines.filter(({ cells }) => cells.some(Boolean));
}

/** Where each name stands in the header; -1 for an optional one that is missing. */
function placesIn(
  { number, cells }: Line,
  path: string,
  required: string[],
  names: string[],
): number[] {
  const titles = cells.map((cell) => cell.toLowerCase());
  return names.map((name) => {
    const count = titles.filter((title) => title === name).length;
    if (count === 1 || (count === 0 && !required.includes(name))) return titles.indexOf(name);
    const fault = count ? `the column ${name} is there twice` : `there is no column ${name}`;
    throw new Error(`${path} line ${number}: ${fault}; the header needs ${required.join(',')}`);
  });
}

function numberIn(text: string, name: string, [min, max]: Range, where: string): number | null {
  if (NO_VALUE.test(text)) return null;
  if (!DECIMAL.test(text))
    throw new Error(`${where}: ${name} is "${text}", not a number such as 12.5`);
  const value = Number(text);
  if (value < min || value > max)
    throw new Error(`${where}: ${name} is ${text}, outside ${min} to ${max}`);
  return value;
}

function linesText(numbers: number[]): string {
  const named = numbers.slice(0, NAMED_LINES).join(', ');
  return `line${numbers.length > 1 ? 's' : ''} ${named}${numbers.length > NAMED_LINES ? ', …' : ''}`;
}

/**
 * Reads the named columns of a logger's CSV file of numbers. What loggers leave around and between
 * their rows is skipped and told. A value that could be misread stops it.
 */
export function readNumberTable<Required extends string, Optional extends string = never>(
  path: string,
  requiredColumns: Record<Required, Range>,
  optionalColumns?: Record<Optional, Range>,
): NumberTable<Required, Optional> {
  const ranges: Record<string, Range> = { ...requiredColumns, ...optionalColumns };
  const [required, names] = [Object.keys(requiredColumns), Object.keys(ranges)];
  const lines = readLines(path);
  if (!lines.length) throw new Error(`${path} is empty; it needs the header ${names.join(',')}`);

  const isHeader = ({ cells }: Line): boolean =>
    cells.filter((cell) => names.includes(cell.toLowerCase())).length > 1;
  const header = lines.find(isHeader) ?? lines[0];
  const places = placesIn(header, path, required, names);
  const width = header.cells.map(Boolean).lastIndexOf(true) + 1;

  const rows: Record<string, number | null>[] = [];
  const skips = new Map<string, number[]>();
  const note = (what: string, { number }: Line): void =>
    void (skips.get(what)?.push(number) ?? skips.set(what, [number]));

  function read(line: Line): void {
    const { number, cells } = line;
    const texts = places.map((place) => cells[place] ?? '');
    const where = `${path} line ${number}`;
    if (number < header.number) return note('skipped # above the header', line);
    if (!cells.some((cell) => DECIMAL.test(cell)) || cells[0].startsWith('#'))
      return note('skipped # without numbers', line);
    const isCutInCell =
      line === lines.at(-1) && /^[+-]$|^[+-]?\.$|\de[+-]?$|\0/i.test(cells[cells.length - 1]);
    if (cells.length < width || isCutInCell) return note('skipped # that broke off', line);
    if (
      (cells.length > header.cells.length && cells.slice(width).some(Boolean)) ||
      cells.length > header.cells.length + 1
    )
      throw new Error(
        `${where}: ${cells.length} cells under ${width} columns; write decimals with a point`,
      );

    const values = names.map((name, index) => numberIn(texts[index], name, ranges[name], where));
    const lacking = required.find((_, index) => values[index] === null);
    if (lacking) return note(`skipped # without ${lacking}`, line);
    names.forEach((name, index) => {
      if (values[index] === null && texts[index]) note(`took ${name} as unknown in #`, line);
    });
    rows.push(Object.fromEntries(names.map((name, index) => [name, values[index]])));
  }
  for (const line of lines) if (line !== header) read(line);

  const skipped = [
    ...names
      .filter((_, index) => places[index] < 0)
      .map((name) => `has no column ${name}, which is taken as unknown`),
    ...[...skips].map(
      ([what, numbers]) =>
        `${what.replace('#', countText(numbers.length, 'row'))} (${linesText(numbers)})`,
    ),
  ];
  return {
    rows: rows as NumberTable<Required, Optional>['rows'],
    skipped: skipped.map((text) => `${path}: ${text}`),
  };
}
