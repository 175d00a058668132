import { collection, deleteDoc, doc, orderBy, query, setDoc } from 'firebase/firestore'

import type { Cursor, Page } from '@core/api/page'
import { type UserBlock, getUserBlockPath } from '@core/directory/user-block'

import { commitWrite, fetchPage } from '../firestore/documents'
import { observeRecords } from '../firestore/listeners'
import { type LiveValue, createLiveValue } from '../firestore/live-value'
import type { SessionScope } from '../session/session'

export function watchBlocks(scope: SessionScope): LiveValue<UserBlock[]> {
	const blocks = collection(scope.firestore, 'users', scope.userId, 'userBlocks')
	return createLiveValue(scope, 'blocks', observer =>
		observeRecords(query(blocks, orderBy('createdAt', 'desc')), observer)
	)
}

export function setUserBlocked(
	{ connection, firestore, userId }: SessionScope,
	blockedUserId: string,
	isBlocked: boolean
): Promise<void> {
	const reference = doc(firestore, getUserBlockPath(userId, blockedUserId))
	return commitWrite({ connection, firestore }, () =>
		isBlocked ? setDoc(reference, { createdAt: Date.now() }) : deleteDoc(reference)
	)
}

export function fetchBlocks(
	{ firestore, userId }: SessionScope,
	cursor: Cursor | null
): Promise<Page<UserBlock>> {
	return fetchPage(collection(firestore, 'users', userId, 'userBlocks'), {
		orderBy: { createdAt: 'desc' },
		cursor
	})
}
