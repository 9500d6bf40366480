import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { clearCache } from './cache';
import { parseJson } from './parseJson';

/** One of the user's own records, stored under `record/<name>` as `{ version, state }`. */
export interface RecordFormat<State> {
  name: string;
  version: number;
  schema: z.ZodType<State>;
  /** Returns the readable part of a state that does not match `schema`. */
  recover?: (invalidState: unknown) => State;
}

const envelopeSchema = z.object({ version: z.number(), state: z.unknown() });

/** Frees the space that cached responses take when the storage refuses a write. */
async function writeItem(key: string, text: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, text);
  } catch {
    await clearCache();
    await AsyncStorage.setItem(key, text);
  }
}

/**
 * Returns the stored state, or undefined. A record that does not match `format` moves to
 * `quarantine/<name>/<time>`. Rejects when the record can be neither read nor moved.
 */
export async function readRecord<State>(format: RecordFormat<State>): Promise<State | undefined> {
  const key = `record/${format.name}`;
  const text = await AsyncStorage.getItem(key);
  if (text === null) return undefined;

  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  const result = format.schema.safeParse(envelope?.state);
  if (envelope?.version === format.version && result.success) return result.data;

  await writeItem(`quarantine/${format.name}/${Date.now()}`, text);
  const recoveredState = format.recover?.(envelope?.state);
  if (recoveredState === undefined) await AsyncStorage.removeItem(key);
  else await writeRecord(format, recoveredState);
  return recoveredState;
}

export function writeRecord<State>(format: RecordFormat<State>, state: State): Promise<void> {
  return writeItem(`record/${format.name}`, JSON.stringify({ version: format.version, state }));
}
