import { z } from 'zod';

import { snapshotListSchema, snapshotSchema } from '@/lib/api/responseSchemas';
import type { Snapshot } from '@/lib/api/types';

const FIELD_NAMES = snapshotSchema.keyof().options;

/** Returns one array per field, which takes half the storage of one object per row. */
export function toSnapshotTable(snapshots: readonly Snapshot[]): Record<string, unknown[]> {
  return Object.fromEntries(
    FIELD_NAMES.map((fieldName) => [fieldName, snapshots.map((snapshot) => snapshot[fieldName])]),
  );
}

/** Parses the result of `toSnapshotTable` back into rows. */
export const snapshotTableSchema = z
  .record(z.enum(FIELD_NAMES), z.custom<unknown[]>(Array.isArray))
  .transform((table): unknown =>
    table.symbol.map((_, rowIndex) => {
      const row: Record<string, unknown> = {};
      for (const fieldName of FIELD_NAMES) row[fieldName] = table[fieldName][rowIndex];
      return row;
    }),
  )
  .pipe(snapshotListSchema);
