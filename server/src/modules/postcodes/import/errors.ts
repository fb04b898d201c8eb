/** A fault in the operator's files, with a sentence that says what to do about it. */
export class ImportError extends Error {}

const DAMAGED = 'the archive is damaged or cut short. Download it again.';
const CAUSES: [RegExp, string][] = [
  [/^ENOENT/, 'there is no such file.'],
  [/^EISDIR/, 'it is a folder. Name the files in it.'],
  [/^EACCES/, 'this user may not read it.'],
  [/^ERR_ENCODING_INVALID/, 'it is not UTF-8 text. Save it as "CSV UTF-8".'],
  [/^Z_|Unexpected end of data|Invalid tar header/, DAMAGED],
];

/** Names the file in a fault that is the file's. Any other error comes back as it is. */
export function inFile(file: string, error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  const symptom = 'code' in error ? String(error.code) : error.message;
  const cause =
    error instanceof ImportError ? error.message : CAUSES.find(([sign]) => sign.test(symptom))?.[1];
  return cause ? new ImportError(`${file}: ${cause}`) : error;
}
