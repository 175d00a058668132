import { getFieldBoardId } from '@core/community/board'
import { createId } from '@core/id'

import { startPostQueue } from '@/services/community/post-queue'
import { readPostUpload, stagePostUpload } from '@/services/community/post-upload'
import {
	QUEUED_KEY_PREFIX,
	discardUnusedUploads,
	getPostDraftKey
} from '@/services/community/unsent-posts'

import { createVerifiedDoctor } from '@tests/support/accounts'
import { FIELD_BOARD_ID } from '@tests/support/community'
import { createSharedServerContext } from '@tests/support/server-context'
import { openDeviceSession, openTestSession } from '@tests/support/test-session'
import { createPickedImage } from '@tests/support/uploads'
import { waitUntil } from '@tests/support/wait-until'

let author, device, session, queue, post

function stageImage() {
	return stagePostUpload(session, createPickedImage())
}

function waitForStatuses(statuses) {
	return waitUntil(() =>
		expect(queue.store.getState().posts.map(({ status }) => status)).toEqual(statuses)
	)
}

async function listPublishedPosts() {
	return (await author.callApi('listMyPosts', {})).items
}

beforeEach(async () => {
	author = await createVerifiedDoctor(createSharedServerContext())
	;({ device, session } = await openTestSession(author))
	queue = startPostQueue(session, async () => {})
	post = {
		id: createId(),
		boardId: FIELD_BOARD_ID,
		title: 'Queued',
		body: 'With a photo',
		isAnonymous: true,
		uploads: [await stageImage()]
	}
})

it('keeps a post whose upload failed, and retries it', async () => {
	jest.spyOn(device.dependencies.fileStore, 'uploadFile').mockRejectedValueOnce(
		new Error('Connection reset')
	)

	await queue.enqueuePost(post)

	await waitForStatuses(['waiting'])
	await waitForStatuses([])
	expect(await listPublishedPosts()).toMatchObject([{ id: post.id, imageCount: 1 }])
})

it('publishes after a restart what was queued offline', async () => {
	device.network.setAirplaneMode(true)
	await queue.enqueuePost(post)

	await device.restart()
	device.network.setAirplaneMode(false)
	startPostQueue(await openDeviceSession(device), async () => {})

	await waitUntil(async () =>
		expect(await listPublishedPosts()).toMatchObject([{ imageCount: 1 }])
	)
})

it('holds no readable photo on disk while a post waits', async () => {
	const { keyValueStore } = device.dependencies
	device.network.setAirplaneMode(true)

	await queue.enqueuePost(post)
	await waitForStatuses(['waiting'])

	const keys = await keyValueStore.getAllKeys()
	const storedValues = await Promise.all(keys.map(key => keyValueStore.getItem(key)))
	expect(storedValues).not.toContain(createPickedImage().base64)
})

it('publishes the photo as it was picked', async () => {
	await queue.enqueuePost(post)
	await waitForStatuses([])

	const [{ thumbnail }] = await listPublishedPosts()

	const bytes = await author.context.mediaStore.readObject(thumbnail.path)
	expect(Buffer.from(bytes).toString('base64')).toBe(createPickedImage().base64)
})

it('publishes once when the response is lost', async () => {
	device.network.functions.loseResponses(/createPost/)
	await queue.enqueuePost(post)
	await waitForStatuses(['waiting'])

	device.network.functions.restoreConnections()

	await waitForStatuses([])
	expect(await listPublishedPosts()).toHaveLength(1)
})

it('keeps a refused post with the reason', async () => {
	await queue.enqueuePost({ ...post, boardId: getFieldBoardId('surgery') })

	await waitForStatuses(['failed'])

	expect(queue.store.getState().posts).toMatchObject([
		{ body: post.body, failure: { code: 'specialty-required' } }
	])
})

it('leaves nothing of a discarded post on the device', async () => {
	device.network.setAirplaneMode(true)
	await queue.enqueuePost(post)

	await queue.discardPost(post)

	expect(await session.storage.listKeys('unsentPost')).toEqual([])
	expect(queue.store.getState().posts).toEqual([])
	await expect(readPostUpload(session, post.uploads[0])).rejects.toMatchObject({
		code: 'staged-file-missing'
	})
})

it("deletes a removed photo's file, and keeps the draft's", async () => {
	const uploads = [...post.uploads, await stageImage()]
	await session.storage.writeValue(getPostDraftKey(FIELD_BOARD_ID), post)

	await discardUnusedUploads(session, uploads)

	const reads = await Promise.allSettled(uploads.map(upload => readPostUpload(session, upload)))
	expect(reads.map(({ status }) => status)).toEqual(['fulfilled', 'rejected'])
})

describe('a discarded post whose response was lost', () => {
	beforeEach(async () => {
		device.network.functions.loseResponses(/createPost/)
		await queue.enqueuePost(post)
		await waitUntil(async () => expect(await listPublishedPosts()).toHaveLength(1))
	})

	it('is deleted on the server', async () => {
		await queue.discardPost(post)

		await waitUntil(async () => expect(await listPublishedPosts()).toEqual([]))
	})

	it('is deleted after a restart, when it was discarded offline', async () => {
		device.network.setAirplaneMode(true)
		await queue.discardPost(post)

		await device.restart()
		device.network.setAirplaneMode(false)
		startPostQueue(await openDeviceSession(device), async () => {})

		await waitUntil(async () => expect(await listPublishedPosts()).toEqual([]))
	})

	it('is deleted at the next sign-in, when the user signed out offline', async () => {
		device.network.setAirplaneMode(true)
		await queue.discardPost(post)
		await session.signOut()

		await device.restart()
		device.network.setAirplaneMode(false)
		await device.signIn(author)
		startPostQueue(await openDeviceSession(device), async () => {})

		await waitUntil(async () => expect(await listPublishedPosts()).toEqual([]))
	})

	it('is not named by an unencrypted storage key', async () => {
		device.network.setAirplaneMode(true)

		await queue.discardPost(post)

		expect((await device.dependencies.keyValueStore.getAllKeys()).join()).not.toContain(post.id)
	})

	it('is deleted when its retraction is in the session storage', async () => {
		await session.storage.removeValue(QUEUED_KEY_PREFIX + post.id)
		await session.storage.writeValue(`postRetraction:${post.id}`, true)

		await device.restart()
		device.network.functions.restoreConnections()
		startPostQueue(await openDeviceSession(device), async () => {})

		await waitUntil(async () => expect(await listPublishedPosts()).toEqual([]))
	})
})
