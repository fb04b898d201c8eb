import { cellsOf, type Reason, reasons } from './cells';
import { ImportError } from './errors';
import type { Layout } from './layout';
import { type Format, isBlank, recognise, unrecognised } from './recognise';
import type { Staging } from './staging';
import { countSkipped, type Tally } from './summary';

const MOST_TITLE_LINES = 20;
const BLANK_ROW = /^[\s,;|"]*$/;

interface Reading {
  layouts: Layout[];
  /** A table in another of the layouts is left unread. */
  wanted: Layout[];
  staging: Staging;
  tallyOf(layout: Layout): Tally;
}

function takeRow(line: string, { layout, delimiter, indexes, width }: Format): Reason | undefined {
  const cells = cellsOf(line, delimiter);
  const wanted = indexes.map((index) => cells[index]);
  const overflows = cells.length > width && !cells.slice(width).every(isBlank);
  return overflows || wanted.includes(undefined) ? reasons.columns : layout.take(wanted);
}

/** Finds a table's layout from its first lines, then stages and counts its rows. */
export async function readTable(
  name: string,
  batches: AsyncIterable<string[]>,
  { layouts, wanted, staging, tallyOf }: Reading,
) {
  const titles: string[] = [];
  let format: Format | undefined;
  let lineNumber = 0;
  let tookAny = false;
  let firstFault: string | undefined;

  for await (const lines of batches) {
    for (const line of lines) {
      lineNumber++;
      if (BLANK_ROW.test(line)) continue;
      if (!format) {
        format = recognise(line, layouts);
        if (!format && titles.push(line) > MOST_TITLE_LINES) throw unrecognised(titles, layouts);
        if (format && !wanted.includes(format.layout)) return;
        if (!format || format.hasHeader) continue;
      }
      const reason = takeRow(line, format);
      if (reason) {
        countSkipped(tallyOf(format.layout), reason, 1, `${name}, line ${lineNumber}`);
        firstFault ??= `Line ${lineNumber}: ${reason}.`;
      } else {
        tallyOf(format.layout).taken++;
        tookAny = true;
      }
    }
    await staging.sendIfFull();
  }

  if (!format) throw unrecognised(titles, layouts);
  if (!tookAny)
    throw new ImportError(firstFault ? `no row could be read. ${firstFault}` : 'it has no rows.');
  // With no header to mark the start, a line above the first good row may be a damaged row.
  if (!format.hasHeader && titles.length > 0)
    countSkipped(tallyOf(format.layout), reasons.leading, titles.length, name);
}
