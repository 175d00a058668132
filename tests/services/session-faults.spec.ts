import { HOUR_MS } from '@core/time/durations'

import { createVerifiedDoctor } from '@tests/support/accounts'
import { registerCleanup } from '@tests/support/cleanup'
import { createSharedServerContext } from '@tests/support/server-context'
import { createSignedInDevice } from '@tests/support/test-device'
import { openDeviceSession } from '@tests/support/test-session'

let doctor, device

beforeEach(async () => {
	doctor = await createVerifiedDoctor(createSharedServerContext())
	device = await createSignedInDevice(doctor)
})

function advanceDeviceClock(durationMs) {
	const getRealTime = Date.now
	const spy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + durationMs)
	registerCleanup(() => spy.mockRestore())
}

it('fails a call as unavailable when the expired token cannot be refreshed', async () => {
	const session = await openDeviceSession(device)
	device.network.auth.refuseConnections()
	advanceDeviceClock(2 * HOUR_MS)

	await expect(session.callApi('checkSession', {})).rejects.toMatchObject({ code: 'unavailable' })
})

describe('a failing disk', () => {
	beforeEach(() => {
		jest.spyOn(console, 'warn').mockImplementation()
	})

	it('opens the session when nothing can be written', async () => {
		const { keyValueStore } = device.dependencies
		jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'))

		expect((await openDeviceSession(device)).userId).toBe(doctor.id)
	})

	it('opens the session when the first read fails', async () => {
		const { keyValueStore } = device.dependencies
		jest.spyOn(keyValueStore, 'getItem').mockRejectedValueOnce(new Error('SQLITE_BUSY'))

		expect((await openDeviceSession(device)).userId).toBe(doctor.id)
	})
})
