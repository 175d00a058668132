import { GrpcStatus } from 'firebase-admin/firestore'

import { createCallable } from './callable'

jest.mock('firebase-functions/logger')

function runFailingCallable(code) {
	const error = Object.assign(new Error('path=users/kim'), { code })
	return createCallable(() => Promise.reject(error)).run({ rawRequest: {} })
}

it.each([GrpcStatus.ABORTED, GrpcStatus.UNAVAILABLE, 'app/network-error'])(
	'reports the transient failure %s as unavailable, which queues retry',
	async code => {
		await expect(runFailingCallable(code)).rejects.toMatchObject({
			details: { code: 'unavailable' }
		})
	}
)

it('reports any other failure as internal, without its message', async () => {
	await expect(runFailingCallable(GrpcStatus.INVALID_ARGUMENT)).rejects.toMatchObject({
		details: { code: 'internal' },
		message: expect.not.stringContaining('users/kim')
	})
})

it('forbids caching of the response', async () => {
	const headers = new Map()

	await createCallable(async () => 'token').run({ rawRequest: { res: headers } })

	expect(headers.get('Cache-Control')).toBe('no-store')
})
