import type { Reason } from './cells';

/** One of the public file formats. */
export interface Layout {
  name: string;
  /** The headers of the columns to read. No other column reaches `take`. */
  columns: readonly string[];
  /** For a layout that is published with no header: whether this is one of its rows. */
  resembles?(cells: string[]): boolean;
  /** Stages one row, given in the order of `columns`, or says why not. */
  take(cells: (string | undefined)[]): Reason | undefined;
}

/**
 * Which file wins a CEP that several hold. The census ranks by its count of addresses: above the
 * points file for positions, which it measured, and below the others for names, which it writes
 * without accents.
 */
export const AUTHORITY = {
  abertoNames: 2_000_000_000,
  pointsNames: 1_000_000_000,
  pointsPosition: 0,
};
