import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

export const withoutAddresses = (text: string) =>
  text.replace(/[^\s<>"'(=/]+@[\w.-]+/g, '[address]');

/** JSON lines. Of an error they keep only the code and stack: its other fields can quote a row. */
export const createLogger = (level: LevelWithSilent, destination?: DestinationStream) =>
  pino(
    {
      level,
      serializers: {
        err: (error: NodeJS.ErrnoException) => ({
          code: error.code,
          stack: withoutAddresses(String(error.stack)),
        }),
        msg: withoutAddresses,
      },
    },
    destination,
  );
