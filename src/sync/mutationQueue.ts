import { z } from 'zod';

import type { SyncEnvironment } from './environment';
import { createQueue } from './queue';

/** Sets one record to an absolute value, or deletes it. A deletion carries the last value. */
export interface Mutation<TRecord = unknown> {
  collectionName: string;
  operation: 'save' | 'delete';
  record: TRecord;
}

export interface MutationHandler<TRecord = unknown> {
  schema: z.ZodType<TRecord>;
  sendMutation(mutation: Mutation<TRecord>): Promise<void>;
  describeRecord(record: TRecord): string;
}

/** The one queue for all of an account's edits. Each collection registers a handler by name. */
export function createMutationQueue(environment: SyncEnvironment) {
  const handlers = new Map<string, MutationHandler>();

  function getHandler({ collectionName }: Mutation): MutationHandler {
    const handler = handlers.get(collectionName);
    if (!handler) throw new Error(`No mutation handler for collectionName "${collectionName}"`);
    return handler;
  }

  const queue = createQueue<Mutation>(environment, {
    name: 'mutations',
    payloadSchema: z
      .object({
        collectionName: z.string(),
        operation: z.enum(['save', 'delete']),
        record: z.unknown(),
      })
      .transform((mutation) => ({
        ...mutation,
        record: getHandler(mutation).schema.parse(mutation.record),
      })),
    sendPayload: (mutation) => getHandler(mutation).sendMutation(mutation),
  });

  return {
    ...queue,
    describeMutation: (mutation: Mutation) => getHandler(mutation).describeRecord(mutation.record),
    registerHandler<TRecord>(collectionName: string, handler: MutationHandler<TRecord>) {
      handlers.set(collectionName, handler);
    },
  };
}

export type MutationQueue = ReturnType<typeof createMutationQueue>;
