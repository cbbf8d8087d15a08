import pLimit from 'p-limit';
import type {ZodType, ZodTypeDef} from 'zod/v3';
import type {SaveResult} from '../../types/settings';
import type {KeyValueStorage} from '../storage';
import {envelopeSchema, FORMAT_VERSION} from './schemas';

/** `unreadable`: the value is corrupt or of an unknown version, or the read failed. */
export type ReadResult<Value> =
  {status: 'found'; value: Value} | {status: 'missing' | 'unreadable'};

export type Entry = [key: string, value: unknown];

type KeyFilter = (key: string) => boolean;
type Schema<Value> = ZodType<Value, ZodTypeDef, unknown>;

/** AsyncStorage binds each key to a SQLite variable, and Android 11 and earlier allow 999. */
const MAX_BATCH_SIZE = 500;

/**
 * Validated, versioned values. Operations run in the order of their calls, so
 * a removal is never undone by an earlier write. None of them rejects.
 */
export interface VersionedStorage {
  read<Value>(key: string, schema: Schema<Value>): Promise<ReadResult<Value>>;
  /** Returns the readable values whose keys match, in the order of the keys. */
  readMatching<Value>(
    isMatch: KeyFilter,
    schema: Schema<Value>,
  ): Promise<Value[]>;
  /** Writes `entries` in order and stops at the first failure. */
  write(...entries: Entry[]): Promise<SaveResult>;
  removeMatching(isMatch: KeyFilter): Promise<SaveResult>;
}

function decodeValue<Value>(
  json: string | null,
  schema: Schema<Value>,
): ReadResult<Value> {
  if (json === null) {
    return {status: 'missing'};
  }
  try {
    const {data} = envelopeSchema.parse(JSON.parse(json));
    return {status: 'found', value: schema.parse(data)};
  } catch {
    return {status: 'unreadable'};
  }
}

export function createVersionedStorage(
  storage: KeyValueStorage,
): VersionedStorage {
  const enqueue = pLimit(1);

  const enqueueChange = (change: () => Promise<void>): Promise<SaveResult> =>
    enqueue(change).then(
      () => 'saved',
      () => 'saveFailed',
    );

  async function findKeyBatches(isMatch: KeyFilter): Promise<string[][]> {
    const keys = (await storage.getAllKeys()).filter(isMatch).sort();
    const length = Math.ceil(keys.length / MAX_BATCH_SIZE);
    return Array.from({length}, (_, index) =>
      keys.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
    );
  }

  async function readBatch(keys: string[]): Promise<Array<string | null>> {
    const jsonByKey = await storage.getMany(keys);
    return keys.map(key => jsonByKey[key]);
  }

  return {
    read: (key, schema) =>
      enqueue(() => storage.getItem(key)).then(
        json => decodeValue(json, schema),
        () => ({status: 'unreadable'}),
      ),

    readMatching: (isMatch, schema) =>
      enqueue(async () => {
        const batches = await findKeyBatches(isMatch);
        return (await Promise.all(batches.map(readBatch)))
          .flat()
          .map(json => decodeValue(json, schema))
          .flatMap(result => (result.status === 'found' ? [result.value] : []));
      }).catch(() => []),

    write: (...entries) =>
      enqueueChange(async () => {
        for (const [key, data] of entries) {
          const json = JSON.stringify({version: FORMAT_VERSION, data});
          await storage.setItem(key, json);
        }
      }),

    removeMatching: isMatch =>
      enqueueChange(async () => {
        for (const keys of await findKeyBatches(isMatch)) {
          await storage.removeMany(keys);
        }
      }),
  };
}
