import { toByteArray } from 'base64-js'
import { FieldValue } from 'firebase-admin/firestore'

import { createId } from '@core/id'
import { getMemberPath } from '@core/messaging/conversation'
import { getPreferencesPath } from '@core/settings/user-preferences'
import { MINUTE_MS } from '@core/time/durations'

import type { ServerContext } from '@functions/platform/context'

import {
	type KeyedConversation,
	type PlainMessage,
	storeGroup,
	storeMessages,
	storePairConversation
} from '../messaging/conversation-writer'
import {
	type AccountName,
	SEED_CONVERSATIONS,
	type SeedConversation
} from './messaging/seed-conversations'
import { SEED_ACCOUNTS } from './seed-accounts'
import { renderJpeg } from './seed-image'

function getAccountId(name: AccountName): string {
	return SEED_ACCOUNTS[name].id
}

function createConversation(
	context: ServerContext,
	{ members, group, whisperTtlSec, lines }: SeedConversation
): Promise<KeyedConversation> {
	const [creatorName, ...otherNames] = members
	const creator = {
		id: getAccountId(creatorName),
		secretKey: toByteArray(SEED_ACCOUNTS[creatorName].deviceSecretKey)
	}
	const ageMinutes = Math.max(...lines.map(([, minutesAgo]) => minutesAgo)) + 1
	const pastContext = {
		...context,
		getTime: (): number => context.getTime() - ageMinutes * MINUTE_MS
	}

	return group
		? storeGroup(pastContext, creator, { ...group, userIds: otherNames.map(getAccountId) })
		: storePairConversation(pastContext, creator, getAccountId(otherNames[0]), whisperTtlSec)
}

function buildMessages({ lines }: SeedConversation, now: number): Promise<PlainMessage[]> {
	const ids = lines.map(() => createId())
	return Promise.all(
		lines.map(async ([sender, minutesAgo, text, { svg, replyToIndex } = {}], index) => ({
			id: ids[index],
			senderId: getAccountId(sender),
			sentAt: now - minutesAgo * MINUTE_MS,
			text,
			image: svg === undefined ? undefined : await renderJpeg(svg),
			replyToId: replyToIndex === undefined ? undefined : ids[replyToIndex]
		}))
	)
}

async function seedConversation(context: ServerContext, seed: SeedConversation): Promise<void> {
	const { firestore } = context
	const target = await createConversation(context, seed)
	const conversationId = target.conversation.id
	const messages = await storeMessages(
		context,
		target,
		await buildMessages(seed, context.getTime())
	)

	const batch = firestore.batch()
	for (const name of seed.members) {
		const userId = getAccountId(name)
		const lastRead = messages.at(-1 - (seed.unreadCounts?.[name] ?? 0))
		if (lastRead)
			batch.update(firestore.doc(getMemberPath(conversationId, userId)), {
				lastReadAt: lastRead.sentAt,
				lastReadMessageId: lastRead.id
			})

		const preferences = firestore.doc(getPreferencesPath(userId))
		const withConversation = FieldValue.arrayUnion(conversationId)
		if (seed.pinnedBy?.includes(name))
			batch.set(preferences, { pinnedConversationIds: withConversation }, { merge: true })
		if (seed.mutedBy?.includes(name))
			batch.set(preferences, { mutedConversationIds: withConversation }, { merge: true })
	}
	await batch.commit()
}

export async function seedMessaging(context: ServerContext): Promise<void> {
	await Promise.all(SEED_CONVERSATIONS.map(seed => seedConversation(context, seed)))
}
