import type { EndpointName, ErrorCode } from '@partiu/contract';
import type { Person } from '../../../../dev/server/stage';
import type { Scene } from './town';

export interface Write {
  by: Person;
  call: EndpointName;
  args?: object;
  /** Sent alone, it is refused for one of those that hold, and succeeds if none does. */
  obstacles: Partial<Record<ErrorCode, unknown>>;
  /** What its success says has happened, and so must have happened exactly once. */
  claims?: (answer) => string;
  /** What its success leaves in a row, unless a rival writes the same row after it. */
  leaves?: { table: string; key: object; values: object | undefined };
}

export interface WriteKind {
  weight: number;
  /** A run goes on until this kind has succeeded, and has been refused with each of these. */
  refusals: ErrorCode[];
  /** Nothing, if the scene has nothing to write to. */
  plan(scene: Scene): Write | undefined | Promise<Write | undefined>;
}
