import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import { type Page, cursorSchema } from '../api/page'
import { idSchema } from '../id'
import {
	DELETION_STATUSES,
	type DeletionRequest,
	type DeletionRequestView
} from './deletion-request'

export const deletionContract = {
	/** Ends every sign-in, the caller's included. A repeated request keeps its due date. */
	requestDeletion: {
		access: 'signedIn',
		input: z.object({ shouldEraseContent: z.boolean() }),
		output: z.custom<{ dueAt: number }>()
	},
	getDeletionRequest: {
		access: 'signedIn',
		input: z.object({}),
		output: z.custom<DeletionRequest | null>()
	},
	cancelDeletion: { access: 'signedIn', input: z.object({}), output: z.void() },
	/** Pending requests come oldest first, and completed ones newest first. */
	listDeletionRequests: {
		access: 'moderator',
		input: z.object({ status: z.enum(DELETION_STATUSES), cursor: cursorSchema }),
		output: z.custom<Page<DeletionRequestView>>()
	},
	deleteAccountNow: {
		access: 'moderator',
		input: z.object({ userId: idSchema }),
		output: z.void()
	}
} satisfies DomainContract
