import type { DocumentReference } from 'firebase-admin/firestore'

import type { OperationName } from '@core/api/operations'
import type { AuditEntry } from '@core/moderation/audit-entry'

import type { RequestContext } from '../platform/context'

/** A transaction or a write batch. */
interface AtomicWriter {
	create(reference: DocumentReference, data: object): unknown
}

interface AuditedAction {
	action: OperationName
	target: DocumentReference
	reason?: string | null
	subjectUserId?: string
}

/** Adds the entry to the commit that performs the action, so that neither exists without the other. */
export function appendAuditEntry(
	context: RequestContext,
	writer: AtomicWriter,
	{ action, target, reason, subjectUserId }: AuditedAction
): void {
	const entry: Omit<AuditEntry, 'id'> = {
		moderatorId: context.caller.id,
		action,
		targetType: target.parent.id,
		targetId: target.id,
		reason: reason ?? null,
		subjectUserId: subjectUserId ?? null,
		createdAt: context.getTime()
	}
	writer.create(context.firestore.collection('auditLogs').doc(), entry)
}
