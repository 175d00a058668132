import { fromByteArray, toByteArray } from 'base64-js'
import nacl from 'tweetnacl'
import { z } from 'zod'

import { uploadIdSchema } from '@core/media/media-path'

import { CIPHER_KEY_BYTE_LENGTH } from '@/libs/device/cipher'
import { type PickedImage, getImageBytes } from '@/libs/image/picked-image'

import { createMissingFileError } from '../media/upload.service'
import type { Session } from '../session/session'

export const postUploadSchema = z.object({ uploadId: uploadIdSchema, key: z.string() })

/** A photo of an unsent post. Its file is encrypted under `key`, so keep this value in encrypted storage only. */
export type PostUpload = z.infer<typeof postUploadSchema>

function getFileName({ uploadId }: PostUpload): string {
	return `post-image-${uploadId}`
}

export async function stagePostUpload(
	{ cipher, fileStore }: Session,
	image: PickedImage
): Promise<PostUpload> {
	const key = nacl.randomBytes(CIPHER_KEY_BYTE_LENGTH)
	const upload = { uploadId: image.id, key: fromByteArray(key) }
	const cipherKey = await cipher.importKey(key)
	const file = await cipherKey.encryptBytes(getImageBytes(image))
	await fileStore.writeFile(getFileName(upload), file)
	return upload
}

/** Resolves to the JPEG. Rejects with `staged-file-missing` when the file is absent or damaged. */
export async function readPostUpload(
	{ cipher, fileStore }: Session,
	upload: PostUpload
): Promise<Uint8Array> {
	try {
		const file = await fileStore.readFile(getFileName(upload))
		const cipherKey = await cipher.importKey(toByteArray(upload.key))
		return await cipherKey.decryptBytes(file)
	} catch (error) {
		throw createMissingFileError(upload.uploadId, error)
	}
}

export function discardPostUpload({ fileStore }: Session, upload: PostUpload): Promise<void> {
	return fileStore.deleteFile(getFileName(upload))
}
