import { z } from 'zod';

import { EVICTABLE_PREFIX, type Namespace } from './namespace';

export interface TableDefinition<TRecord> {
  /** Unique in the app. */
  name: string;
  /** Records stored with another version are ignored. A new field with a default needs no change. */
  version: number;
  schema: z.ZodType<TRecord>;
  /** The records may be deleted when the store is full. */
  isEvictable?: boolean;
}

/** Versioned records under a key each. An invalid record reads as missing and affects no other. */
export function openTable<TRecord>(namespace: Namespace, definition: TableDefinition<TRecord>) {
  const { name, version, schema, isEvictable } = definition;
  const prefix = `${isEvictable ? EVICTABLE_PREFIX : ''}${name}/`;
  const envelopeSchema = z.object({ version: z.literal(version), record: z.unknown() });

  function parseRecord(value: string): TRecord | undefined {
    try {
      return schema.parse(envelopeSchema.parse(JSON.parse(value)).record);
    } catch {
      return undefined;
    }
  }

  return {
    async readRecord(key: string): Promise<TRecord | undefined> {
      const value = await namespace.readValue(prefix + key);
      return value === null ? undefined : parseRecord(value);
    },

    async readAllRecords(): Promise<TRecord[]> {
      const values = await namespace.readValues(prefix);
      return values.map(parseRecord).filter((record) => record !== undefined);
    },

    writeRecord: (key: string, record: TRecord) =>
      namespace.writeValue(prefix + key, JSON.stringify({ version, record })),

    removeRecords: (keys: string[]) => namespace.removeValues(keys.map((key) => prefix + key)),
  };
}
