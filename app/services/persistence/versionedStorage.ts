import pLimit from 'p-limit';
import type {ZodType} from 'zod';
import type {SaveResult} from '../../types/settings';
import type {KeyValueStorage} from '../storage';
import {envelopeSchema, FORMAT_VERSION} from './schemas';

/** `unreadable`: the value is corrupt or of an unknown version, or the read failed. */
export type ReadResult<Value> =
  {status: 'found'; value: Value} | {status: 'missing' | 'unreadable'};

export type Entry = [key: string, value: unknown];

type KeyFilter = (key: string) => boolean;

/**
 * Validated, versioned values. Operations run in the order of their calls, so
 * a removal is never undone by an earlier write. None of them rejects.
 */
export interface VersionedStorage {
  read<Value>(key: string, schema: ZodType<Value>): Promise<ReadResult<Value>>;
  /** Returns the readable values whose keys match, in the order of the keys. */
  readMatching<Value>(
    isMatch: KeyFilter,
    schema: ZodType<Value>,
  ): Promise<Value[]>;
  /** Writes `entries` in order and stops at the first failure. */
  write(...entries: Entry[]): Promise<SaveResult>;
  removeMatching(isMatch: KeyFilter): Promise<SaveResult>;
}

function decodeValue<Value>(
  json: string | null,
  schema: ZodType<Value>,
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

  const findKeys = async (isMatch: KeyFilter) =>
    (await storage.getAllKeys()).filter(isMatch).sort();

  return {
    read: (key, schema) =>
      enqueue(() => storage.getItem(key)).then(
        json => decodeValue(json, schema),
        () => ({status: 'unreadable'}),
      ),

    readMatching: (isMatch, schema) =>
      enqueue(async () => {
        const keys = await findKeys(isMatch);
        const jsonByKey = keys.length > 0 ? await storage.getMany(keys) : {};
        return keys
          .map(key => decodeValue(jsonByKey[key], schema))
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
        const keys = await findKeys(isMatch);
        if (keys.length > 0) {
          await storage.removeMany(keys);
        }
      }),
  };
}
