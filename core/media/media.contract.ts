import { z } from 'zod'

import type { DomainContract } from '../api/contract'
import { sharedImagePathSchema, uploadIdSchema } from './media-path'
import { UPLOAD_PURPOSES } from './upload-policy'

export const MAX_IMAGE_URL_COUNT = 50

export interface UploadTarget {
	path: string
	/** The signed PUT request. Null when a record already uses the upload. */
	request: { url: string; headers: Record<string, string> } | null
}

export const mediaContract = {
	/** `canUpload` narrows the access for each purpose. */
	createUpload: {
		access: 'active',
		input: z.object({ uploadId: uploadIdSchema, purpose: z.enum(UPLOAD_PURPOSES) }),
		output: z.custom<UploadTarget>(),
		rateLimit: { name: 'uploads', idField: 'uploadId' }
	},
	/** Signs downloads of profile photos and ads, by path. A path that no record uses is left out. */
	getSharedImageUrls: {
		access: 'member',
		input: z.object({ paths: z.array(sharedImagePathSchema).max(MAX_IMAGE_URL_COUNT) }),
		output: z.custom<Record<string, string>>()
	}
} satisfies DomainContract
