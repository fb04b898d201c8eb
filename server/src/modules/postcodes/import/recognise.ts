import { foldText } from '@partiu/contract';
import { cellsOf } from './cells';
import { ImportError } from './errors';
import type { Layout } from './layout';

const DELIMITERS = [',', ';', '\t', '|'];

/** How one table is to be read. */
export interface Format {
  layout: Layout;
  delimiter: string;
  hasHeader: boolean;
  /** Where each of the layout's columns is. */
  indexes: number[];
  width: number;
}

const headerKey = (header: string) => foldText(header).replace(/[^a-z0-9]/g, '');
export const isBlank = (cell: string) => cell.trim() === '';

/** The format that starts at this line, or nothing when the line is a title or a note. */
export function recognise(line: string, layouts: Layout[]): Format | undefined {
  for (const delimiter of DELIMITERS) {
    const cells = cellsOf(line, delimiter);
    const headers = cells.map(headerKey);
    const start = cells.findIndex((cell) => !isBlank(cell));
    const width = cells.findLastIndex((cell) => !isBlank(cell)) + 1;

    for (const layout of layouts) {
      const indexes = layout.columns.map((column) => headers.indexOf(headerKey(column)));
      if (!indexes.includes(-1)) {
        const twice = layout.columns.find(
          (column, at) => headers.lastIndexOf(headerKey(column)) !== indexes[at],
        );
        if (twice) throw new ImportError(`it has two columns named ${twice}. Remove one.`);
        return { layout, delimiter, hasHeader: true, indexes, width: cells.length };
      }
      if (width - start === indexes.length && layout.resembles?.(cells.slice(start))) {
        return {
          layout,
          delimiter,
          hasHeader: false,
          indexes: indexes.map((_, at) => start + at),
          width,
        };
      }
    }
  }
}

/** Why none of a table's first lines was recognised. */
export function unrecognised(lines: string[], layouts: Layout[]): ImportError {
  if (lines.length === 0) return new ImportError('it is empty.');
  const headers = new Set(lines.flatMap((line) => line.split(/[,;\t|]/).map(headerKey)));
  const [closest] = layouts
    .map(({ name, columns }) => {
      const missing = columns.filter((column) => !headers.has(headerKey(column)));
      return { name, missing, found: columns.length - missing.length };
    })
    .sort((a, b) => b.found - a.found);
  return new ImportError(
    closest && closest.found >= 2
      ? `it looks like ${closest.name}, but has no column named ${closest.missing.join(' or ')}.`
      : 'it has no header of a known layout, and is not part of a CEP Aberto dump. docs/addresses.md lists the layouts.',
  );
}
