import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import { createIdMapSchema } from '../api/id-map.schema'
import { idSchema } from '../id'
import { LIMITS } from '../limits'
import { mediaPathSchema } from '../media/media-path'
import { type Conversation, WHISPER_TTL_SECONDS } from './conversation'
import { MAX_CIPHERTEXT_LENGTH } from './envelope'
import { groupTitleSchema } from './messaging.schema'

const MAX_WRAPPED_KEY_LENGTH = 400

const conversationLocatorSchema = z.object({ conversationId: idSchema })
const messageLocatorSchema = conversationLocatorSchema.extend({ messageId: idSchema })
const nonceSchema = z.base64().length(32)
const versionSchema = z.int().positive()

const userIdsSchema = z
	.array(idSchema)
	.min(1)
	.max(LIMITS.groupMemberCount)
	.overwrite(userIds => [...new Set(userIds)])

const memberKeySchema = z.object({
	keyVersion: versionSchema,
	encryptedGroupKey: z.base64().max(MAX_WRAPPED_KEY_LENGTH),
	nonce: nonceSchema
})

const shooterCopySchema = z.object({
	recipientId: idSchema,
	keyVersion: versionSchema,
	ciphertext: z.string().max(MAX_CIPHERTEXT_LENGTH),
	nonce: nonceSchema,
	commitment: z.base64().length(88)
})

export const messagingContract = {
	/** Finds or creates the direct conversation with `peerId`, or the whisper one with that timer. */
	openConversation: {
		access: 'member',
		input: z.object({
			peerId: idSchema,
			whisperTtlSec: z.literal(WHISPER_TTL_SECONDS).nullable()
		}),
		output: z.custom<Conversation>()
	},
	createGroup: {
		access: 'member',
		// One-to-one ids are version 5, so a group can neither occupy one nor probe for it.
		input: z.object({
			conversationId: z.uuidv4(),
			title: groupTitleSchema,
			userIds: userIdsSchema
		}),
		output: z.custom<Conversation>()
	},
	renameGroup: {
		access: 'member',
		input: conversationLocatorSchema.extend({ title: groupTitleSchema }),
		output: z.void()
	},
	addGroupMembers: {
		access: 'member',
		input: conversationLocatorSchema.extend({ userIds: userIdsSchema }),
		output: z.void()
	},
	removeGroupMember: {
		access: 'member',
		input: conversationLocatorSchema.extend({ userId: idSchema }),
		output: z.void()
	},
	leaveGroup: { access: 'member', input: conversationLocatorSchema, output: z.void() },
	/** The first publisher of an epoch wins. A later call succeeds and changes nothing. */
	publishKeyEpoch: {
		access: 'member',
		input: conversationLocatorSchema.extend({
			keyEpoch: versionSchema,
			memberKeys: createIdMapSchema(memberKeySchema, LIMITS.groupMemberCount)
		}),
		output: z.void()
	},
	/** Every copy has `batchId` as its message id. A blocked or unavailable recipient is left out of the result. */
	sendShooter: {
		access: 'member',
		input: z.object({
			batchId: idSchema,
			imagePath: mediaPathSchema.nullable(),
			copies: z
				.array(shooterCopySchema)
				.min(1)
				.max(LIMITS.shooterRecipientCount)
				.refine(
					copies =>
						new Set(copies.map(({ recipientId }) => recipientId)).size ===
						copies.length,
					'Expected one copy for each recipientId'
				)
		}),
		output: z.custom<{ deliveredIds: string[] }>(),
		rateLimit: { name: 'shooterBatches', idField: 'batchId' }
	},
	/**
	 * Tells a sender whose write was refused whether it is stored, or else the keys to encrypt it
	 * for. It fails with the reason when the message cannot be sent.
	 */
	checkDelivery: {
		access: 'member',
		isEagerRead: true,
		input: messageLocatorSchema,
		output: z.custom<{ isStored: true } | { isStored: false; conversation: Conversation }>()
	},
	openWhisper: {
		access: 'member',
		input: messageLocatorSchema,
		output: z.custom<{ expiresAt: number; serverTime: number }>()
	},
	/** Removes the conversation's expired whispers. Devices count down from `serverTime`. */
	purgeWhispers: {
		access: 'member',
		input: conversationLocatorSchema,
		output: z.custom<{ serverTime: number }>()
	},
	deleteMessageForMe: { access: 'member', input: messageLocatorSchema, output: z.void() },
	deleteMessageForEveryone: { access: 'member', input: messageLocatorSchema, output: z.void() },
	getMessageImageUrl: {
		access: 'member',
		isEagerRead: true,
		input: messageLocatorSchema,
		output: z.custom<{ url: string }>()
	}
} satisfies DomainContract
