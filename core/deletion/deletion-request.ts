export const DELETION_STATUSES = ['pending', 'done'] as const
export type DeletionStatus = (typeof DELETION_STATUSES)[number]

/** `deletionRequests/{uid}`. It holds no personal data, so it remains as the record of the deletion. */
export interface DeletionRequest {
	id: string
	userId: string
	status: DeletionStatus
	/** Whether posts and comments are erased too, and not only unlinked. */
	shouldEraseContent: boolean
	/** Restored by a cancellation, so that a request cannot lift a suspension. */
	previousAccountStatus: 'active' | 'suspended'
	requestedAt: number
	dueAt: number
	/** Once set, the request cannot be cancelled. */
	startedAt: number | null
	completedAt: number | null
}

/** `shouldEraseContent` is left out: it would tell a moderator whose anonymous posts are about to vanish. */
export interface DeletionRequestView extends Omit<DeletionRequest, 'shouldEraseContent'> {
	/** Null once the account is deleted. */
	account: { name: string; email: string } | null
}
