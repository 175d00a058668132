import type { ImageAttachment } from '@core/messaging/envelope'
import type { MessageLocator } from '@core/messaging/message'

import { downloadBytes } from '../media/download.service'
import { readStagedFile } from '../media/upload.service'
import { decryptImage } from './image-encryption'
import type { Messenger } from './messenger'

/** Resolves to the JPEG of a sent or queued message. The JPEG is never written to disk. */
export async function loadMessageImage(
	{ imageFiles, outbox, session }: Messenger,
	locator: MessageLocator,
	attachment: ImageAttachment
): Promise<Uint8Array> {
	const decryptFile = (file: Uint8Array): Promise<Uint8Array> =>
		decryptImage(session.cipher, file, attachment)

	const upload = outbox.store
		.getState()
		.entries.find(({ id }) => id === locator.messageId)?.upload
	if (upload) return decryptFile(await readStagedFile(session, upload))

	// A file that was cut short on disk fails its digest and is downloaded again.
	const cachedFile = await imageFiles.findFile(locator)
	const cachedJpeg = cachedFile && (await decryptFile(cachedFile).catch(() => null))
	if (cachedJpeg) return cachedJpeg

	const { url } = await session.callApi('getMessageImageUrl', locator)
	const file = await downloadBytes(url)
	const jpeg = await decryptFile(file)
	await imageFiles.saveFile(locator, file)
	return jpeg
}
