import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';

import { messageOf } from '@/utils/errors';

/** The lowest and highest value that a column may hold. */
export type Range = readonly [number, number];

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

function readLines(path: string): string[][] {
  try {
    return parse(readFileSync(path), {
      bom: true,
      delimiter: [',', ';', '\t'],
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      trim: true,
    });
  } catch (error) {
    throw new Error(`${path}: ${messageOf(error)}`);
  }
}

/** Reads the named columns of a CSV file of numbers. An empty cell is null. */
export function readNumberTable<Name extends string>(
  path: string,
  columns: Record<Name, Range>,
): Record<Name, number | null>[] {
  const [header, ...rows] = readLines(path)
    .map((cells, index) => ({ cells, where: `${path} line ${index + 1}` }))
    .filter(({ cells }) => cells.some(Boolean));
  const names = Object.keys(columns) as Name[];
  if (!header) throw new Error(`${path} is empty; it needs the header ${names.join(',')}`);

  const titles = header.cells.map((cell) => cell.trim().toLowerCase());
  const places = names.map((name) => {
    const count = titles.filter((title) => title === name).length;
    if (count === 1) return titles.indexOf(name);
    const fault = count ? `the column ${name} is there twice` : `there is no column ${name}`;
    throw new Error(`${header.where}: ${fault}; the header needs ${names.join(',')}`);
  });

  return rows.map(({ cells, where }) => {
    if (cells.length !== titles.length) {
      const hint = cells.length > titles.length ? '; write decimals with a point' : '';
      throw new Error(`${where}: ${cells.length} cells under ${titles.length} columns${hint}`);
    }
    const row = {} as Record<Name, number | null>;
    names.forEach((name, index) => {
      const text = cells[places[index]].trim();
      const [min, max] = columns[name];
      const value = text ? Number(text) : null;
      if (text && !DECIMAL.test(text)) {
        throw new Error(`${where}: ${name} is "${text}", not a number such as 12.5`);
      }
      if (value !== null && (value < min || value > max)) {
        throw new Error(`${where}: ${name} is ${text}, outside ${min} to ${max}`);
      }
      row[name] = value;
    });
    return row;
  });
}
