import type { Firestore, Query } from 'firebase-admin/firestore'

import type { ApiInput } from '@core/api/operations'
import type { Cursor, Page } from '@core/api/page'
import type { AuditEntryView } from '@core/members/audit-log'
import type { AuditEntry } from '@core/moderation/audit-entry'
import { getSeoulDayEnd, getSeoulDayStart } from '@core/time/seoul-date'

import type { RequestContext } from '../platform/context'
import { readPage } from '../platform/documents'

/** A record is named by the first of these fields that it has. */
const NAME_FIELDS = ['title', 'name', 'hospitalName', 'email']

function getTargetPath({ subjectUserId, targetType, targetId }: AuditEntry): string {
	return subjectUserId === null ? `${targetType}/${targetId}` : `users/${subjectUserId}`
}

/** Resolves to the names by path. */
async function readRecordNames(
	firestore: Firestore,
	paths: string[]
): Promise<Map<string, string | undefined>> {
	if (paths.length === 0) return new Map()
	const references = [...new Set(paths)].map(path => firestore.doc(path))
	const snapshots = await firestore.getAll(...references, { fieldMask: NAME_FIELDS })
	return new Map(
		snapshots.map(snapshot => [
			snapshot.ref.path,
			NAME_FIELDS.map(field => snapshot.get(field)).find(Boolean)
		])
	)
}

export async function readAuditPage(
	query: Query,
	cursor: Cursor | null
): Promise<Page<AuditEntryView>> {
	const { items, nextCursor } = await readPage<AuditEntry>(query, {
		orderBy: { createdAt: 'desc' },
		cursor
	})
	const names = await readRecordNames(
		query.firestore,
		items.flatMap(entry => [`users/${entry.moderatorId}`, getTargetPath(entry)])
	)
	return {
		nextCursor,
		items: items.map(entry => ({
			...entry,
			moderatorName: names.get(`users/${entry.moderatorId}`) ?? null,
			targetName: names.get(getTargetPath(entry)) ?? null
		}))
	}
}

export function listAuditEntries(
	{ firestore }: RequestContext,
	{ action, moderatorId, startDate, endDate, cursor }: ApiInput<'listAuditEntries'>
): Promise<Page<AuditEntryView>> {
	let entries: Query = firestore.collection('auditLogs')
	if (action) entries = entries.where('action', '==', action)
	if (moderatorId) entries = entries.where('moderatorId', '==', moderatorId)
	if (startDate) entries = entries.where('createdAt', '>=', getSeoulDayStart(startDate))
	if (endDate) entries = entries.where('createdAt', '<=', getSeoulDayEnd(endDate))
	return readAuditPage(entries, cursor)
}
