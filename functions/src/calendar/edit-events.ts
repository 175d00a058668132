import type { DocumentReference, Transaction } from 'firebase-admin/firestore'

import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import {
	type CalendarEvent,
	type EditableEvent,
	SORT_GROUPS,
	buildEvent,
	getEventPath
} from '@core/calendar/event'

import { appendAuditEntry } from '../moderation/audit-log'
import type { RequestContext } from '../platform/context'
import { findRecord, readPage } from '../platform/documents'
import { writeEvent } from './write-event'

async function findEditableEvent(
	reference: DocumentReference,
	transaction: Transaction
): Promise<CalendarEvent | null> {
	const event = await findRecord<CalendarEvent>(reference, transaction)
	if (event?.type === 'job') {
		throw new ApiError(
			'invalid-input',
			`eventId=${event.id} changes only with postingId=${event.linkedPostingId}`
		)
	}
	return event
}

export function listEvents(
	context: RequestContext,
	{ hasEnded, cursor }: ApiInput<'listEvents'>
): Promise<Page<EditableEvent>> {
	const query = context.firestore
		.collection('events')
		.where('sortGroup', '==', SORT_GROUPS.editable)
		.where('endsAt', hasEnded ? '<=' : '>', context.getTime())
	return readPage(query, { orderBy: { endsAt: hasEnded ? 'desc' : 'asc' }, cursor })
}

export function saveEvent(
	context: RequestContext,
	{ eventId, details }: ApiInput<'saveEvent'>
): Promise<void> {
	const { firestore } = context
	const target = firestore.doc(getEventPath(eventId))
	const event = buildEvent({ ...details, id: eventId, linkedPostingId: null })
	return firestore.runTransaction(async transaction => {
		writeEvent(firestore, transaction, await findEditableEvent(target, transaction), event)
		appendAuditEntry(context, transaction, { action: 'saveEvent', target })
	})
}

export function deleteEvent(
	context: RequestContext,
	{ eventId }: ApiInput<'deleteEvent'>
): Promise<void> {
	const { firestore } = context
	const target = firestore.doc(getEventPath(eventId))
	return firestore.runTransaction(async transaction => {
		const event = await findEditableEvent(target, transaction)
		if (!event) return
		writeEvent(firestore, transaction, event, null)
		appendAuditEntry(context, transaction, { action: 'deleteEvent', target })
	})
}
