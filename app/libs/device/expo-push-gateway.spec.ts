import * as Notifications from 'expo-notifications'

import { createExpoPushGateway } from './expo-push-gateway'

jest.mock('expo-notifications', () => ({
	AndroidImportance: { HIGH: 6 },
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn()
}))

const GRANTED = { status: 'granted', granted: true, canAskAgain: true }
/** Android 13 reports this both before the first prompt and after the first refusal. */
const DENIED = { status: 'denied', granted: false, canAskAgain: true }

function createGateway({ promptResult }) {
	Notifications.getPermissionsAsync.mockResolvedValue(DENIED)
	Notifications.requestPermissionsAsync.mockReset().mockImplementation(async () => {
		Notifications.getPermissionsAsync.mockResolvedValue(promptResult)
		return promptResult
	})
	return createExpoPushGateway({
		auth: { authStateReady: async () => undefined, currentUser: { uid: 'user-1' } }
	})
}

describe('createExpoPushGateway', () => {
	it('prompts on Android 13, which reports a denial before the first prompt', async () => {
		const gateway = createGateway({ promptResult: GRANTED })

		expect(await gateway.register()).toBe('user-1')
	})

	it('does not prompt again after a refusal', async () => {
		const gateway = createGateway({ promptResult: DENIED })
		await gateway.register()

		expect(await gateway.register()).toBeNull()
		expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1)
	})

	it('returns a token once the permission is granted in system settings', async () => {
		const gateway = createGateway({ promptResult: DENIED })
		await gateway.register()

		Notifications.getPermissionsAsync.mockResolvedValue(GRANTED)

		expect(await gateway.register()).toBe('user-1')
	})
})
