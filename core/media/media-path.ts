import { z } from 'zod'

import type { UploadPurpose } from './upload-policy'

export const uploadIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,99}$/)

/** `<purpose>/<random id>`. A path never holds a user id. */
export const mediaPathSchema = z.string().regex(/^[a-z]+\/[A-Za-z0-9][\w-]{0,99}$/)

/** The images that every member may see. Any other download is authorised through its record. */
export const sharedImagePathSchema = mediaPathSchema.regex(/^(avatar|ad)\//)

export function getMediaPath(purpose: UploadPurpose, uploadId: string): string {
	return `${purpose}/${uploadId}`
}

export function hasPurpose(path: string, purpose: UploadPurpose): boolean {
	return path.startsWith(`${purpose}/`)
}
