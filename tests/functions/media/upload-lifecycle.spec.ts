import { createId } from '@core/id'

import { attachUserUpload, prepareUploadAttachment } from '@functions/media/upload-attachment'
import { PENDING_UPLOAD_LIFETIME_MS, getUploadReference } from '@functions/media/upload-record'
import {
	deleteUnreferencedUploads,
	deleteUploads,
	eraseUserUploads,
	releaseUploads
} from '@functions/media/upload-removal'

import { createVerifiedDoctor } from '@tests/support/accounts'
import { createServerContext } from '@tests/support/server-context'
import { createStoredUpload } from '@tests/support/uploads'

const OWNER_ID = 'owner'
const DELETED_STATE = { isStored: false, record: undefined }

async function createOwnedUpload({
	purpose = 'post',
	ownerId = OWNER_ID,
	isReferenced = false
} = {}) {
	const context = { ...createServerContext(), caller: { id: OWNER_ID } }
	return { context, path: await createStoredUpload(ownerId, purpose, { context, isReferenced }) }
}

function commitBatch({ firestore }, addWrites) {
	const batch = firestore.batch()
	addWrites(batch)
	return batch.commit()
}

async function readUploadState(context, path) {
	const snapshot = await getUploadReference(context, path).get()
	return { isStored: await context.mediaStore.hasObject(path), record: snapshot.data() }
}

function runCleanupAfter(context, durationMs) {
	context.advanceTime(durationMs)
	return deleteUnreferencedUploads(context)
}

describe('prepareUploadAttachment', () => {
	it.each([
		['of another user', { ownerId: 'colleague' }, 'upload-missing'],
		['of another purpose', { purpose: 'credential' }, 'invalid-input'],
		['that another record uses', { isReferenced: true }, 'conflict']
	])('refuses an upload %s', async (_, options, code) => {
		const { context, path } = await createOwnedUpload(options)

		await expect(prepareUploadAttachment(context, 'post', [path])).rejects.toMatchObject({
			code
		})
	})

	it('refuses an upload whose bytes never arrived', async () => {
		const caller = await createVerifiedDoctor(createServerContext())
		const { path } = await caller.callApi('createUpload', {
			uploadId: createId(),
			purpose: 'post'
		})

		await expect(
			prepareUploadAttachment({ ...caller.context, caller }, 'post', [path])
		).rejects.toMatchObject({ code: 'upload-missing' })
	})

	it('fails the commit when the cleanup deleted the upload after the check', async () => {
		const { context, path } = await createOwnedUpload()
		const attachUploads = await prepareUploadAttachment(context, 'post', [path])

		await runCleanupAfter(context, PENDING_UPLOAD_LIFETIME_MS)

		await expect(commitBatch(context, attachUploads)).rejects.toThrow(
			/NOT_FOUND|FAILED_PRECONDITION/
		)
	})
})

describe('attachUserUpload', () => {
	it('gives the same result when it runs twice at once', async () => {
		const { context, path } = await createOwnedUpload({ purpose: 'message' })

		const results = await Promise.all([
			attachUserUpload(context, OWNER_ID, path),
			attachUserUpload(context, OWNER_ID, path)
		])

		expect(results).toEqual([true, true])
		expect(await readUploadState(context, path)).toMatchObject({
			record: { status: 'referenced' }
		})
	})

	it('does not revive a released upload', async () => {
		const { context, path } = await createOwnedUpload({ purpose: 'message' })
		await commitBatch(context, batch => releaseUploads(context, batch, [path]))

		expect(await attachUserUpload(context, OWNER_ID, path)).toBe(false)
	})
})

describe('deleteUnreferencedUploads', () => {
	it('deletes an upload that nothing used for a day', async () => {
		const { context, path } = await createOwnedUpload()

		await runCleanupAfter(context, PENDING_UPLOAD_LIFETIME_MS)

		expect(await readUploadState(context, path)).toEqual(DELETED_STATE)
	})

	it('keeps a recent upload', async () => {
		const { context, path } = await createOwnedUpload()

		await runCleanupAfter(context, PENDING_UPLOAD_LIFETIME_MS / 2)

		expect(await context.mediaStore.hasObject(path)).toBe(true)
	})

	it('keeps an attached upload', async () => {
		const { context, path } = await createOwnedUpload()
		await commitBatch(context, await prepareUploadAttachment(context, 'post', [path]))

		await runCleanupAfter(context, 2 * PENDING_UPLOAD_LIFETIME_MS)

		expect(await context.mediaStore.hasObject(path)).toBe(true)
	})

	it('finishes a deletion that a store outage interrupted', async () => {
		const { context, path } = await createOwnedUpload({ isReferenced: true })
		const mediaStore = {
			deleteObject: () => Promise.reject(new Error('The store is unavailable'))
		}
		jest.spyOn(console, 'error').mockImplementationOnce(() => {})
		await commitBatch(context, batch => releaseUploads(context, batch, [path, 'post/absent']))
		await deleteUploads({ ...context, mediaStore }, [path])

		await runCleanupAfter(context, 0)

		expect(await readUploadState(context, path)).toEqual(DELETED_STATE)
	})
})

describe('eraseUserUploads', () => {
	it.each([
		{ purpose: 'avatar', isReferenced: true },
		{ purpose: 'credential', isReferenced: true },
		{ purpose: 'post', isReferenced: false }
	])('deletes an upload with %j', async options => {
		const { context, path } = await createOwnedUpload(options)

		await eraseUserUploads(context, OWNER_ID)

		expect(await readUploadState(context, path)).toEqual(DELETED_STATE)
	})

	it.each(['post', 'ad', 'message'])(
		'keeps the image of a remaining %s without its owner',
		async purpose => {
			const { context, path } = await createOwnedUpload({ purpose, isReferenced: true })

			await eraseUserUploads(context, OWNER_ID)

			expect(await readUploadState(context, path)).toMatchObject({
				isStored: true,
				record: { ownerId: null }
			})
		}
	)
})
