import { cert, initializeApp } from 'firebase-admin/app'
import { getStorage } from 'firebase-admin/storage'
import { generateKeyPairSync } from 'node:crypto'

import { getUploadConstraints } from '@core/media/upload-policy'

import { getEmulatorEnvironment } from '@dev/emulator-environment'

import { createBucketMediaStore } from './bucket-media-store'

/** With a private key the client library signs locally, and makes no request. */
function createSigningStore(appName) {
	Object.assign(process.env, getEmulatorEnvironment())
	const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
	const credential = cert({
		projectId: 'demo-wardroom',
		clientEmail: 'signer@wardroom.test',
		privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' })
	})
	return createBucketMediaStore(
		getStorage(initializeApp({ credential }, appName)).bucket('media')
	)
}

describe('createBucketMediaStore', () => {
	it('signs the type, size and write-once headers of an upload', async () => {
		const { url } = await createSigningStore('upload').createUploadUrl(
			'post/1',
			getUploadConstraints('post')
		)

		expect(new URL(url).searchParams.get('X-Goog-SignedHeaders')).toBe(
			'cache-control;content-type;host;x-goog-content-length-range;x-goog-if-generation-match'
		)
	})

	it('reports an outage of the bucket as unavailable, which queues retry', async () => {
		jest.spyOn(console, 'error').mockImplementation()
		const error = Object.assign(new Error('Service Unavailable'), { code: 503 })
		const store = createBucketMediaStore({
			file: () => ({ exists: () => Promise.reject(error) })
		})

		await expect(store.hasObject('post/1')).rejects.toMatchObject({ code: 'unavailable' })
	})

	it('signs a download over HTTPS', async () => {
		const url = await createSigningStore('download').createDownloadUrl('post/1')

		expect(url).toMatch(
			/^https:\/\/storage\.googleapis\.com\/media\/post\/1\?.*X-Goog-Signature=/
		)
	})
})
