import { hasModeratorRights, isMember } from '../account/access'
import type { User } from '../account/user'
import { ApiError } from '../api/api-error'
import { LIMITS } from '../limits'

export const UPLOAD_PURPOSES = ['credential', 'message', 'post', 'avatar', 'ad'] as const
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number]

/** AES-GCM adds a 12-byte nonce and a 16-byte tag to an image. */
const ENCRYPTION_OVERHEAD_BYTE_LENGTH = 28

/** The store is write-once, so this status means that an earlier attempt arrived. */
export const ALREADY_STORED_STATUS = 412

export interface UploadConstraints {
	contentType: string
	maxByteLength: number
}

export function canUpload(user: User, purpose: UploadPurpose): boolean {
	switch (purpose) {
		case 'credential':
			return user.accountStatus === 'active' && user.role !== 'staff'
		case 'message':
		case 'post':
		case 'avatar':
			return isMember(user)
		case 'ad':
			return hasModeratorRights(user)
	}
}

export function getUploadConstraints(purpose: UploadPurpose): UploadConstraints {
	return purpose === 'message'
		? {
				contentType: 'application/octet-stream',
				maxByteLength: LIMITS.imageByteLength + ENCRYPTION_OVERHEAD_BYTE_LENGTH
			}
		: { contentType: 'image/jpeg', maxByteLength: LIMITS.imageByteLength }
}

export function createImageTooLargeError(byteLength: number, maxByteLength: number): ApiError {
	return new ApiError(
		'image-too-large',
		`byteLength is ${byteLength}; the maximum is ${maxByteLength}`,
		{
			maxMegabytes: Math.round(maxByteLength / 2 ** 20)
		}
	)
}
