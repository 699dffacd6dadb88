// The stored form of a value: JSON with its format version, checked against a schema when read.
import * as v from 'valibot';

export interface Format<T> {
  schema: v.GenericSchema<unknown, T>;
  /** Entry n turns version n + 1 into version n + 2. Version 1 has none. */
  migrations?: ((data: unknown) => unknown)[];
}

const envelope = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.unknown() });

const versionOf = (format: Format<unknown>): number => (format.migrations?.length ?? 0) + 1;

export function encode<T>(format: Format<T>, data: T): string {
  return JSON.stringify({ version: versionOf(format), data });
}

/** Throws on anything that this release cannot read whole, a later release's data included. */
export function decode<T>(format: Format<T>, text: string): T {
  const { version, data } = v.parse(envelope, JSON.parse(text));
  if (version > versionOf(format)) throw new Error(`Format version ${version} is newer than this app.`);
  const pending = format.migrations?.slice(version - 1) ?? [];
  return v.parse(
    format.schema,
    pending.reduce((old, migrate) => migrate(old), data),
  );
}
