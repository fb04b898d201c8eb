/** The eight digits of a CEP as people type it (`01.310-100`), or nothing when it is not one. */
export function parseCep(typed: string): string | undefined {
  const digits = typed.replace(/[\s.\-\u2010-\u2015]/g, '');
  return /^\d{8}$/.test(digits) ? digits : undefined;
}

/** A whole or half-typed CEP with its hyphen: `01310-100`. */
export const maskCep = (typed: string) =>
  typed
    .replace(/\D/g, '')
    .slice(0, 8)
    .replace(/^(\d{5})(\d)/, '$1-$2');
