import { createId } from '@core/id'
import type { UploadPurpose } from '@core/media/upload-policy'

import { storeUpload } from '@dev/media/store-upload'

import { createSharedServerContext } from './server-context'

const JPEG_BASE64 =
	'/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKwAf//Z'

export function createPickedImage() {
	return { id: createId(), base64: JPEG_BASE64, width: 8, height: 6 }
}

/** Resolves to the path of a stored upload of `ownerId` that is ready to be attached. */
export function createStoredUpload(
	ownerId: string,
	purpose: UploadPurpose,
	{
		context = createSharedServerContext(),
		bytes = new Uint8Array(Buffer.from(JPEG_BASE64, 'base64')),
		isReferenced = false
	} = {}
) {
	return storeUpload(context, { purpose, ownerId, bytes, isReferenced })
}
