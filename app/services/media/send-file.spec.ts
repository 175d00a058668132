import { STALL_TIMEOUT_MS, sendFile } from './send-file'

const REQUEST = { url: 'https://media.test/post/1', headers: {} }

function startUnansweredUpload(options = {}) {
	const uploadFile = jest.fn(
		(_, { signal }) =>
			new Promise((_, reject) =>
				signal.addEventListener('abort', () => reject(new Error('Aborted')))
			)
	)
	const failure = sendFile({ uploadFile }, 'upload-1', { ...REQUEST, ...options }).catch(
		error => error
	)
	return { failure, request: uploadFile.mock.calls[0][1] }
}

describe('sendFile', () => {
	beforeEach(() => jest.useFakeTimers())
	afterEach(() => jest.useRealTimers())

	it('cancels a stalled upload with a retryable error', async () => {
		const { failure } = startUnansweredUpload()

		jest.advanceTimersByTime(STALL_TIMEOUT_MS)

		expect(await failure).toMatchObject({ code: 'unavailable' })
	})

	it('lets a slow upload continue while it makes progress', () => {
		const { request } = startUnansweredUpload()

		jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1)
		request.onProgress(0.1)
		jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1)

		expect(request.signal.aborted).toBe(false)
	})

	it('cancels the upload when the caller aborts', () => {
		const controller = new AbortController()
		const { request } = startUnansweredUpload({ signal: controller.signal })

		controller.abort()

		expect(request.signal.aborted).toBe(true)
	})

	it.each([
		[503, 'unavailable'],
		[429, 'unavailable'],
		[403, 'upload-refused']
	])('reports status %i as %s', async (status, code) => {
		const fileStore = { uploadFile: async () => ({ status }) }

		await expect(sendFile(fileStore, 'upload-1', REQUEST)).rejects.toMatchObject({ code })
	})
})
