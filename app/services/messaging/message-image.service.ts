import type { ImageAttachment } from '@core/messaging/envelope'
import type { MessageLocator } from '@core/messaging/message'

import { downloadBytes } from '../media/download.service'
import { readStagedFile } from '../media/upload.service'
import { decryptImage } from './image-encryption'
import type { Messenger } from './messenger'

async function readEncryptedFile(
	{ outbox, session }: Messenger,
	locator: MessageLocator
): Promise<Uint8Array> {
	const upload = outbox.store
		.getState()
		.entries.find(({ id }) => id === locator.messageId)?.upload
	if (upload) return readStagedFile(session, upload)

	const { url } = await session.callApi('getMessageImageUrl', locator)
	return downloadBytes(url)
}

/** Resolves to the JPEG of a sent or queued message. It writes nothing to disk. */
export async function loadMessageImage(
	messenger: Messenger,
	locator: MessageLocator,
	attachment: ImageAttachment
): Promise<Uint8Array> {
	return decryptImage(
		messenger.session.cipher,
		await readEncryptedFile(messenger, locator),
		attachment
	)
}
