import { readFile } from 'node:fs/promises'

import { openPairConversation } from '@/services/messaging/conversation.service'
import { loadMessageImage } from '@/services/messaging/message-image.service'
import { sendMessage, sendShooter } from '@/services/messaging/send.service'
import { listRecords } from '@functions/platform/documents'

import { getObjectFilePath } from '@dev/media/object-files'
import { listRecordedPushes } from '@dev/push/recording-push-sender'
import { getMediaDirectory } from '@dev/runtime-directory'
import { createClientGroup, startPair } from '@tests/support/messaging'
import { createPickedImage } from '@tests/support/uploads'
import { waitUntil } from '@tests/support/wait-until'

const TEXT = '12번 침상 wound dehiscence'
const IMAGE = createPickedImage()

/** The bytes as they are, in hexadecimal, and in base64 at each of its three alignments. */
function listEncodings(bytes) {
	const base64Forms = [0, 1, 2].map(offset =>
		bytes.subarray(offset, offset + 24).toString('base64')
	)
	return [bytes, bytes.toString('hex'), ...base64Forms]
}

const PLAINTEXT_PATTERNS = [
	Buffer.from(TEXT),
	Buffer.from(IMAGE.base64, 'base64').subarray(0, 48)
].flatMap(listEncodings)

function containsPlaintext(value) {
	return PLAINTEXT_PATTERNS.some(pattern => Buffer.from(value).includes(pattern))
}

/** Reads every collection, and every subcollection of the kinds found below `samplePaths`. */
async function readFirestore({ firestore }, samplePaths) {
	const parents = [firestore, ...samplePaths.map(path => firestore.doc(path))]
	const collections = (await Promise.all(parents.map(parent => parent.listCollections()))).flat()
	const groups = await Promise.all(
		[...new Set(collections.map(({ id }) => id))].map(id =>
			listRecords(firestore.collectionGroup(id))
		)
	)
	return groups.map(records => JSON.stringify(records))
}

async function readMediaObjects({ firestore }, ownerId) {
	const uploads = await listRecords(
		firestore.collection('uploads').where('ownerId', '==', ownerId)
	)
	return Promise.all(
		uploads.map(({ path }) => readFile(getObjectFilePath(getMediaDirectory(), path)))
	)
}

/** Also covers values that were deleted again, such as outbox entries. */
function recordDiskWrites({ device: { dependencies } }) {
	const spies = [
		jest.spyOn(dependencies.keyValueStore, 'setItem'),
		jest.spyOn(dependencies.fileStore, 'writeFile'),
		jest.spyOn(dependencies.keyStore, 'setSecret')
	]
	return () => spies.flatMap(spy => spy.mock.calls.flatMap(([name, value]) => [name, value]))
}

async function readEverything(recipient, conversationId, messageCount) {
	const timeline = await recipient.viewConversation(conversationId)
	await waitUntil(() => timeline.listRows().length === messageCount)
	await Promise.all(timeline.listRows().map(({ id }) => timeline.openWhisper(id)))
	await timeline.waitForTexts(Array(messageCount).fill(TEXT))
	return Promise.all(
		timeline
			.listRows()
			.map(({ id, body }) =>
				loadMessageImage(
					recipient.messenger,
					{ conversationId, messageId: id },
					body.content.image
				)
			)
	)
}

it('plaintext scan: no message text or readable image is in Firestore, the media store, pushes or device storage', async () => {
	const { context, sender, recipient, conversationId: directId } = await startPair()
	const diskWriteReaders = [sender, recipient].map(recordDiskWrites)
	const conversationIds = [
		directId,
		await createClientGroup([sender, recipient]),
		await openPairConversation(sender.messenger, recipient.id, 3600)
	]
	const draft = { text: TEXT, image: IMAGE }

	sender.messenger.drafts.setState({ [directId]: TEXT })
	await Promise.all([
		sendShooter(sender.messenger, [recipient.id], draft),
		...conversationIds.map(id => sendMessage(sender.messenger, id, draft))
	])
	const decryptedImages = await Promise.all(
		conversationIds.map(id => readEverything(recipient, id, id === directId ? 2 : 1))
	)
	await waitUntil(async () => (await listRecordedPushes(recipient.id)).length >= 4)
	await Promise.all([sender.restart(), recipient.restart()])

	const stores = {
		firestore: await readFirestore(context, [
			`users/${recipient.id}`,
			`profiles/${recipient.id}`,
			...conversationIds.map(id => `conversations/${id}`)
		]),
		media: await readMediaObjects(context, sender.id),
		pushes: [JSON.stringify(await listRecordedPushes(recipient.id))],
		devices: diskWriteReaders.flatMap(readDiskWrites => readDiskWrites())
	}
	expect(stores.media).toHaveLength(4)
	expect(
		[...decryptedImages.flat(), IMAGE.base64, JSON.stringify(TEXT)].every(containsPlaintext)
	).toBe(true)
	expect(Object.keys(stores).filter(name => stores[name].some(containsPlaintext))).toEqual([])
})
