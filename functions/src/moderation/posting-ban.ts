import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import { addDays, getSeoulDate, getSeoulDayEnd } from '@core/time/seoul-date'

import type { RequestContext } from '../platform/context'
import { findRecord } from '../platform/documents'
import { appendAuditEntry } from './audit-log'
import { getCaseReference, getOpenCase } from './report-case'

/** `postingBans/{uid}`. It is kept apart from the user's record, which moderators can see. */
interface PostingBan {
	expiresAt: number
}

/** Resolves to the end of the caller's ban, or to null when they may post. */
export async function findPostingBanEnd(context: RequestContext): Promise<number | null> {
	const ban = await findRecord<PostingBan>(
		context.firestore.doc(`postingBans/${context.caller.id}`)
	)
	return ban && ban.expiresAt > context.getTime() ? ban.expiresAt : null
}

export async function assertNotBanned(context: RequestContext): Promise<void> {
	const expiresAt = await findPostingBanEnd(context)
	if (expiresAt === null) return
	const endDate = getSeoulDate(expiresAt)
	throw new ApiError(
		'posting-banned',
		`The caller cannot post until the end of endDate=${endDate}`,
		{ endDate }
	)
}

export function banAuthor(
	context: RequestContext,
	{ caseId, dayCount }: ApiInput<'banAuthor'>
): Promise<void> {
	const { firestore } = context
	const expiresAt = getSeoulDayEnd(addDays(getSeoulDate(context.getTime()), dayCount))

	return firestore.runTransaction(async transaction => {
		// The result is the same for a deleted or an already banned author, so it links no two cases.
		const { authorId } = await getOpenCase(firestore, caseId, transaction)
		if (authorId !== null) {
			const banReference = firestore.doc(`postingBans/${authorId}`)
			const currentBan = await findRecord<PostingBan>(banReference, transaction)
			transaction.set(banReference, {
				expiresAt: Math.max(expiresAt, currentBan?.expiresAt ?? 0)
			})
		}

		const caseReference = getCaseReference(firestore, caseId)
		transaction.update(caseReference, { authorBannedUntil: expiresAt })
		appendAuditEntry(context, transaction, { action: 'banAuthor', target: caseReference })
	})
}
