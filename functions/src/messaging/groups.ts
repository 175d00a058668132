import type { Transaction } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import { LIMITS } from '@core/limits'
import {
	type Conversation,
	getConversationPath,
	isGroupManager
} from '@core/messaging/conversation'

import { assertSameRequest } from '../platform/assert-same-request'
import type { RequestContext } from '../platform/context'
import { findRecord } from '../platform/documents'
import { assertConversationType, getCallerConversation } from './conversation-access'
import {
	type JoiningMember,
	advanceKeyEpoch,
	writeConversation,
	writeMembers
} from './conversation-records'
import { writeDeparture, writeNotice } from './group-changes'
import { listReachableMembers } from './reachable-members'

/** Returns those of `userIds` who are not yet in `memberIds`. Throws unless all of them can join. */
async function getJoiningMembers(
	context: RequestContext,
	transaction: Transaction,
	memberIds: string[],
	userIds: string[]
): Promise<JoiningMember[]> {
	const joiningIds = userIds.filter(userId => !memberIds.includes(userId))
	const memberCount = memberIds.length + joiningIds.length
	const maxCount = LIMITS.groupMemberCount
	if (memberCount > maxCount) {
		throw new ApiError(
			'group-full',
			`memberCount would be ${memberCount}; the maximum is ${maxCount}`,
			{ maxCount }
		)
	}

	const members = await listReachableMembers(context, transaction, joiningIds)
	const userId = joiningIds.find(joiningId => !members.some(({ id }) => id === joiningId))
	if (userId)
		throw new ApiError('member-unavailable', `The caller cannot add userId=${userId}`, {
			userId
		})
	return members
}

function changeGroup(
	context: RequestContext,
	conversationId: string,
	applyChange: (transaction: Transaction, group: Conversation) => Promise<void> | void
): Promise<void> {
	return context.firestore.runTransaction(async transaction => {
		const group = await getCallerConversation(context, conversationId, transaction)
		assertConversationType(group, 'group')
		await applyChange(transaction, group)
	})
}

export function createGroup(
	context: RequestContext,
	{ conversationId, title, userIds }: ApiInput<'createGroup'>
): Promise<Conversation> {
	const { caller, firestore } = context

	return firestore.runTransaction(async transaction => {
		const existing = await findRecord<Conversation>(
			firestore.doc(getConversationPath(conversationId)),
			transaction
		)
		if (existing?.memberIds.includes(caller.id)) {
			assertSameRequest(
				{ ...existing, memberIds: new Set(existing.memberIds) },
				{ title, memberIds: new Set([caller.id, ...userIds]) }
			)
			return existing
		}
		if (existing) throw new ApiError('conflict', `conversationId=${conversationId} is in use`)

		const members = await getJoiningMembers(context, transaction, [caller.id], userIds)
		const group = writeConversation(
			context,
			transaction,
			{ id: conversationId, type: 'group', title, whisperTtlSec: null },
			members
		)
		writeNotice(context, transaction, conversationId, { type: 'created', actorId: caller.id })
		return group
	})
}

export function renameGroup(
	context: RequestContext,
	{ conversationId, title }: ApiInput<'renameGroup'>
): Promise<void> {
	return changeGroup(context, conversationId, (transaction, group) => {
		if (group.title === title) return
		transaction.update(context.firestore.doc(getConversationPath(conversationId)), { title })
		writeNotice(context, transaction, conversationId, {
			type: 'renamed',
			actorId: context.caller.id,
			title
		})
	})
}

export function addGroupMembers(
	context: RequestContext,
	{ conversationId, userIds }: ApiInput<'addGroupMembers'>
): Promise<void> {
	return changeGroup(context, conversationId, async (transaction, group) => {
		const members = await getJoiningMembers(context, transaction, group.memberIds, userIds)
		if (members.length === 0) return

		transaction.update(context.firestore.doc(getConversationPath(conversationId)), {
			...writeMembers(context, transaction, group, members),
			...advanceKeyEpoch(group)
		})
		writeNotice(context, transaction, conversationId, {
			type: 'added',
			actorId: context.caller.id,
			userIds: members.map(({ id }) => id)
		})
	})
}

export function removeGroupMember(
	context: RequestContext,
	{ conversationId, userId }: ApiInput<'removeGroupMember'>
): Promise<void> {
	const actorId = context.caller.id

	return changeGroup(context, conversationId, (transaction, group) => {
		if (!isGroupManager(group, actorId)) {
			throw new ApiError(
				'permission-denied',
				`The caller does not manage conversationId=${conversationId}`
			)
		}
		if (group.memberIds.includes(userId))
			writeDeparture(context, transaction, group, { userId, actorId })
	})
}

export function leaveGroup(
	context: RequestContext,
	{ conversationId }: ApiInput<'leaveGroup'>
): Promise<void> {
	const userId = context.caller.id
	return changeGroup(context, conversationId, (transaction, group) =>
		writeDeparture(context, transaction, group, { userId, actorId: userId })
	)
}
