import type { RichText } from './message';

/** Locates a value in an input, for example `['legs', 2, 'distance']`. Empty for the whole input. */
export type FieldPath = (string | number)[];

export interface InputError {
  code: string;
  path: FieldPath;
  /** Shown to the user beside the field at `path`. */
  message: RichText;
}

export interface Warning {
  code: string;
  message: RichText;
}

export interface Success<Value> {
  ok: true;
  value: Value;
  warnings: Warning[];
}

export interface Failure {
  ok: false;
  errors: InputError[];
}

export type Outcome<Value> = Success<Value> | Failure;

export function createSuccess<Value>(value: Value, warnings: Warning[] = []): Success<Value> {
  return { ok: true, value, warnings };
}

export function createFailure(code: string, path: FieldPath, message: RichText): Failure {
  return { ok: false, errors: [{ code, path, message }] };
}

/** Narrows a value that an earlier validation step guarantees to be present. */
export function requireValue<Value>(value: Value | null | undefined, name: string): Value {
  if (value === null || value === undefined) throw new Error(`${name} is required but is ${value}`);
  return value;
}
