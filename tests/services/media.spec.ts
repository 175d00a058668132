import { LIMITS } from '@core/limits'

import { downloadBytes } from '@/services/media/download.service'
import { findSharedImageUrl } from '@/services/media/shared-image.service'
import { stageUpload, uploadImage, uploadStagedFile } from '@/services/media/upload.service'
import { attachUserUpload } from '@functions/media/upload-attachment'
import { PENDING_UPLOAD_LIFETIME_MS } from '@functions/media/upload-record'
import { deleteUnreferencedUploads } from '@functions/media/upload-removal'

import { createFakeFileStore } from '@dev/fakes/fake-file-store'
import { createMemoryKeyValueStore } from '@dev/fakes/memory-key-value-store'
import { createVerifiedDoctor } from '@tests/support/accounts'
import { createServerContext } from '@tests/support/server-context'
import { createPickedImage, createStoredUpload } from '@tests/support/uploads'

const BYTES = Uint8Array.of(0, 1, 254, 255)

async function createUploader() {
	const context = createServerContext()
	const { id: userId, callApi } = await createVerifiedDoctor(context)
	const keyValueStore = createMemoryKeyValueStore()
	return {
		context,
		userId,
		keyValueStore,
		callApi: jest.fn(callApi),
		fileStore: createFakeFileStore(keyValueStore)
	}
}

async function stagePostImage() {
	const uploader = await createUploader()
	return { uploader, upload: await stageUpload(uploader, 'post', BYTES) }
}

async function downloadObject({ context }, path) {
	return downloadBytes(await context.mediaStore.createDownloadUrl(path))
}

describe('uploading', () => {
	it('stores the staged bytes at the path that was known in advance', async () => {
		const { uploader, upload } = await stagePostImage()

		await uploadStagedFile(uploader, upload)

		expect(await downloadObject(uploader, upload.path)).toEqual(BYTES)
	})

	it('succeeds when an earlier attempt already stored the file', async () => {
		const { uploader, upload } = await stagePostImage()
		await uploadStagedFile(uploader, upload)

		expect(await uploadStagedFile(uploader, upload)).toBe(upload.path)
	})

	it('sends nothing for an upload that is already attached', async () => {
		const { uploader, upload } = await stagePostImage()
		await attachUserUpload(
			uploader.context,
			uploader.userId,
			await uploadStagedFile(uploader, upload)
		)
		await uploader.fileStore.deleteAllFiles()

		expect(await uploadStagedFile(uploader, upload)).toBe(upload.path)
	})

	it('restores an upload that the cleanup deleted while it was queued', async () => {
		const { uploader, upload } = await stagePostImage()
		await uploadStagedFile(uploader, upload)
		uploader.context.advanceTime(PENDING_UPLOAD_LIFETIME_MS)
		await deleteUnreferencedUploads(uploader.context)

		await uploadStagedFile(uploader, upload)

		expect(await downloadObject(uploader, upload.path)).toEqual(BYTES)
	})

	it('fails permanently when the staged file is gone', async () => {
		const { uploader, upload } = await stagePostImage()
		await uploader.fileStore.deleteAllFiles()

		await expect(uploadStagedFile(uploader, upload)).rejects.toMatchObject({
			code: 'staged-file-missing'
		})
	})

	it('refuses an oversized image and names the limit', async () => {
		const result = stageUpload(
			await createUploader(),
			'post',
			new Uint8Array(LIMITS.imageByteLength + 1)
		)

		await expect(result).rejects.toMatchObject({
			code: 'image-too-large',
			parameters: { maxMegabytes: 5 }
		})
	})

	it('leaves no file on the device after a refused upload from a form', async () => {
		const uploader = await createUploader()

		await expect(uploadImage(uploader, 'ad', createPickedImage())).rejects.toMatchObject({
			code: 'permission-denied'
		})

		expect(await uploader.keyValueStore.getAllKeys()).toEqual([])
	})
})

describe('downloading', () => {
	it('reports a deleted object as not found', async () => {
		await expect(downloadObject(await createUploader(), 'post/absent')).rejects.toMatchObject({
			code: 'not-found'
		})
	})

	it('resolves the profile photos of a list in one request', async () => {
		const session = await createUploader()
		const path = await createStoredUpload('colleague', 'avatar', {
			context: session.context,
			isReferenced: true
		})

		const urls = await Promise.all([
			findSharedImageUrl(session, path),
			findSharedImageUrl(session, 'avatar/absent')
		])

		expect(urls).toEqual([expect.stringContaining(path), null])
		expect(session.callApi).toHaveBeenCalledTimes(1)
	})
})
