/** The entry at key N converts a value of version N to version N + 1. */
export type Migrations<Value> = Readonly<Record<number, (value: Value) => Value>>;

/** Throws if a step between `fromVersion` and `toVersion` is missing. */
export function applyMigrations<Value>(
  value: Value,
  migrations: Migrations<Value>,
  fromVersion: number,
  toVersion: number,
): Value {
  let migratedValue = value;
  for (let version = fromVersion; version < toVersion; version++) {
    if (!(version in migrations)) throw new Error(`migrations has no entry for version ${version}`);
    migratedValue = migrations[version](migratedValue);
  }
  return migratedValue;
}
