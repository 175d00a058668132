import type { Transaction } from 'firebase-admin/firestore'

import type { ReportSnapshot, ReportTarget } from '@core/moderation/report'

import type { RequestContext, ServerContext } from '../platform/context'

export interface ReportedContent {
	/** Null when the author's account is deleted, or the author cannot be established. */
	authorId: string | null
	isAnonymous: boolean
	/** Its `imagePaths` name the originals, which `createReport` copies. */
	snapshot: ReportSnapshot
}

/** What a domain supplies so that its content can be reported and moderated. */
export interface ReportTargetHandler {
	/** Throws `not-found` unless the caller can see the target. `revealedEnvelope` is base64. */
	readContent(
		context: RequestContext,
		target: ReportTarget,
		revealedEnvelope: string | null
	): Promise<ReportedContent>
	/** Succeeds when the target is already gone. */
	removeContent(context: ServerContext, target: ReportTarget): Promise<void>
	/**
	 * Only for targets that reports hide until review. It may read and then write in `transaction`,
	 * and resolves to whether the target changed.
	 */
	setHidden?(
		context: ServerContext,
		transaction: Transaction,
		target: ReportTarget,
		isHidden: boolean
	): Promise<boolean>
}
