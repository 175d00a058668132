import { createId } from '@core/id'
import { LIMITS } from '@core/limits'

import { signUrl } from '@dev/media/request-signature'
import {
	createAccount,
	createModerator,
	createPendingDoctor,
	createStaff,
	createVerifiedDoctor
} from '@tests/support/accounts'
import { createServerContext } from '@tests/support/server-context'
import { createStoredUpload } from '@tests/support/uploads'

async function createPostUpload() {
	const context = createServerContext()
	const doctor = await createVerifiedDoctor(context)
	const input = { uploadId: createId(), purpose: 'post' }
	return { context, doctor, input, ...(await doctor.callApi('createUpload', input)) }
}

async function putObject({ url, headers }, body) {
	const response = await fetch(url, { method: 'PUT', headers, body })
	return response.status
}

describe('createUpload', () => {
	it.each([
		['a new account', 'credential', createAccount],
		['a member', 'message', createVerifiedDoctor],
		['a moderator', 'ad', createModerator]
	])('gives %s a %s path that holds no user id', async (_, purpose, createCaller) => {
		const caller = await createCaller(createServerContext())
		const uploadId = createId()

		const target = await caller.callApi('createUpload', { uploadId, purpose })

		expect(target.path).toBe(`${purpose}/${uploadId}`)
		expect(JSON.stringify(target)).not.toContain(caller.id)
	})

	it.each([
		['a pending user', 'post', createPendingDoctor],
		['hospital staff', 'credential', createStaff],
		['a member', 'ad', createVerifiedDoctor]
	])('refuses %s the purpose %s', async (_, purpose, createCaller) => {
		const caller = await createCaller(createServerContext())

		await expect(
			caller.callApi('createUpload', { uploadId: createId(), purpose })
		).rejects.toMatchObject({ code: 'permission-denied' })
	})

	it('refuses the upload id of another user', async () => {
		const { context, input } = await createPostUpload()
		const otherDoctor = await createVerifiedDoctor(context)

		await expect(otherDoctor.callApi('createUpload', input)).rejects.toMatchObject({
			code: 'conflict'
		})
	})
})

describe('a signed request', () => {
	it('does not overwrite a stored object', async () => {
		const { request } = await createPostUpload()
		await putObject(request, 'first')

		expect(await putObject(request, 'second')).toBe(412)
	})

	it('stores nothing over the size limit', async () => {
		const { context, path, request } = await createPostUpload()

		expect(await putObject(request, Buffer.alloc(LIMITS.imageByteLength + 1))).toBe(400)
		expect(await context.mediaStore.hasObject(path)).toBe(false)
	})

	it('is refused without its signed headers', async () => {
		const { request } = await createPostUpload()

		expect(await putObject({ ...request, headers: {} }, 'photo')).toBe(403)
	})

	it('is refused after it expires', async () => {
		const { request } = await createPostUpload()
		const url = signUrl(request.url.split('?')[0], {
			method: 'PUT',
			headers: request.headers,
			lifetimeMs: -1
		})

		expect(await putObject({ ...request, url }, 'photo')).toBe(400)
	})

	it('does not allow a download through an upload URL', async () => {
		const { request } = await createPostUpload()
		await putObject(request, 'photo')

		expect((await fetch(request.url, { headers: request.headers })).status).toBe(403)
	})
})

describe('getSharedImageUrls', () => {
	it('signs only the profile photos that are in use', async () => {
		const context = createServerContext()
		const viewer = await createVerifiedDoctor(context)
		const usedPath = await createStoredUpload('colleague', 'avatar', {
			context,
			isReferenced: true
		})
		const pendingPath = await createStoredUpload('colleague', 'avatar', { context })

		const urls = await viewer.callApi('getSharedImageUrls', {
			paths: [usedPath, pendingPath, 'avatar/absent']
		})

		expect(Object.keys(urls)).toEqual([usedPath])
	})

	it.each(['credential/1', 'message/1', 'post/1'])('refuses %s', async path => {
		const viewer = await createVerifiedDoctor(createServerContext())

		await expect(viewer.callApi('getSharedImageUrls', { paths: [path] })).rejects.toMatchObject(
			{ code: 'invalid-input' }
		)
	})
})
