import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import { type Page, cursorSchema } from '../api/page'
import { idSchema } from '../id'
import { mediaPathSchema } from '../media/media-path'
import { reasonSchema } from '../text/text.schema'
import { CREDENTIAL_DECISIONS, type Credential, type CredentialReview } from './credential'
import { credentialDetailsSchema } from './credential.schema'

export const credentialsContract = {
	submitCredential: {
		access: 'active',
		input: z.object({
			credentialId: idSchema,
			details: credentialDetailsSchema,
			imagePath: mediaPathSchema,
			certificateImagePath: mediaPathSchema.nullable(),
			/** The date of the terms and privacy notice that the user accepted. */
			termsVersion: z.iso.date()
		}),
		output: z.void()
	},
	/** `decision: null` lists the queue, oldest first. Decided credentials come newest first. */
	listCredentials: {
		access: 'moderator',
		input: z.object({
			decision: z.enum(CREDENTIAL_DECISIONS).nullable(),
			cursor: cursorSchema
		}),
		output: z.custom<Page<Credential>>()
	},
	getCredentialReview: {
		access: 'moderator',
		input: z.object({ credentialId: idSchema }),
		output: z.custom<CredentialReview>()
	},
	approveCredential: {
		access: 'moderator',
		input: z.object({ credentialId: idSchema }),
		output: z.void()
	},
	rejectCredential: {
		access: 'moderator',
		input: z.object({ credentialId: idSchema, reason: reasonSchema }),
		output: z.void()
	}
} satisfies DomainContract
