import { z } from 'zod'

import type { ApiErrorCode } from '@core/api/error-codes'
import type { Conversation } from '@core/messaging/conversation'
import { messageContentSchema } from '@core/messaging/envelope'

import { stagedUploadSchema } from '../media/upload.service'
import type { EncryptedStorage } from '../storage/encrypted-storage'

const KEY_PREFIX = 'outbox/'

const outboxEntrySchema = z.object({
	/** The message id, which is also a shooter's batch id. */
	id: z.string(),
	sequenceNumber: z.number(),
	createdAt: z.number(),
	destination: z.discriminatedUnion('type', [
		z.object({ type: z.literal('conversation'), conversationId: z.string() }),
		z.object({ type: z.literal('shooter'), recipientIds: z.array(z.string()) })
	]),
	/** Where the message will appear: for a shooter, the direct conversation of each recipient. */
	conversationIds: z.array(z.string()),
	content: messageContentSchema,
	/** The encrypted file of `content.image`. */
	upload: stagedUploadSchema.nullable(),
	/** A permanent refusal. The entry then waits for the user to retry or delete it. */
	failure: z
		.object({
			code: z.custom<ApiErrorCode>(),
			parameters: z.record(z.string(), z.union([z.string(), z.number()]))
		})
		.nullable()
})

export type OutboxEntry = z.output<typeof outboxEntrySchema>

/** An entry that does not validate is skipped and stays on disk. */
export async function readOutboxEntries(storage: EncryptedStorage): Promise<OutboxEntry[]> {
	const keys = await storage.listKeys(KEY_PREFIX)
	const values = await Promise.all(keys.map(key => storage.readValue(key)))
	return values
		.flatMap(value => outboxEntrySchema.safeParse(value).data ?? [])
		.sort((first, second) => first.sequenceNumber - second.sequenceNumber)
}

export function writeOutboxEntry(storage: EncryptedStorage, entry: OutboxEntry): Promise<void> {
	return storage.writeValue(KEY_PREFIX + entry.id, entry)
}

export function removeOutboxEntry(storage: EncryptedStorage, entryId: string): Promise<void> {
	return storage.removeValue(KEY_PREFIX + entryId)
}

export function findNewestEntry(
	entries: OutboxEntry[],
	conversationId: string
): OutboxEntry | null {
	return (
		entries.filter(({ conversationIds }) => conversationIds.includes(conversationId)).at(-1) ??
		null
	)
}

/** Returns the time of the conversation's latest sent or queued message, or 0 when it has none. */
export function getActivityTime(
	{ id, lastActivityAt }: Conversation,
	entries: OutboxEntry[]
): number {
	return Math.max(lastActivityAt, findNewestEntry(entries, id)?.createdAt ?? 0)
}
