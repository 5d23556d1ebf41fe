/** Converts a stored value to the next version. The migration at index 0 converts version 1 to 2. */
export type Migration = (value: unknown) => unknown;

export function getCurrentVersion(migrations: readonly Migration[]): number {
  return migrations.length + 1;
}

export function migrateValue(
  value: unknown,
  version: number,
  migrations: readonly Migration[],
): unknown {
  const currentVersion = getCurrentVersion(migrations);
  if (version < 1 || version > currentVersion) {
    throw new RangeError(`version must be from 1 to ${currentVersion}: version=${version}`);
  }
  return migrations.slice(version - 1).reduce((result, migrate) => migrate(result), value);
}
