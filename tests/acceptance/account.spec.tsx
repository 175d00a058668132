import { fireEvent } from '@testing-library/react-native'

import { sendPush } from '@functions/notifications/send-push'

import { createVerifiedDoctor, signInAgain } from '@tests/support/accounts'
import { setAppState } from '@tests/support/app-state'
import { renderApp, renderAppOnDevice } from '@tests/support/render-app'
import { createSharedServerContext } from '@tests/support/server-context'
import { createSignedInDevice, createTestDevice } from '@tests/support/test-device'
import { waitUntil } from '@tests/support/wait-until'

const EMPTY_LIST_TEXT = 'No conversations yet — start one'

let context
let doctor

beforeEach(async () => {
	context = createSharedServerContext()
	doctor = await createVerifiedDoctor(context)
})

/** Resolves once the app has loaded its first screen from the server. */
async function renderHome() {
	const app = await renderApp(doctor)
	await app.findByText(EMPTY_LIST_TEXT)
	return app
}

describe('a signed-in member', () => {
	it('sees Home with cached content after restarting offline', async () => {
		const app = await renderHome()
		app.device.network.setAirplaneMode(true)

		await app.restart()

		expect(await app.findByText(EMPTY_LIST_TEXT)).toBeOnTheScreen()
		expect(app.getByText(/^Offline/)).toBeOnTheScreen()
	})

	it('loses the tabs as soon as they are suspended', async () => {
		const app = await renderHome()

		await doctor.updateUser({ accountStatus: 'suspended' })

		expect(await app.findByText('Your account is suspended')).toBeOnTheScreen()
		expect(app.queryAllByRole('tab', { includeHiddenElements: true })).toHaveLength(0)
	})

	it('moves to a new device after agreeing, which signs the old one out', async () => {
		const oldApp = await renderHome()
		const newDevice = await createTestDevice()
		await newDevice.signIn(await signInAgain(doctor), { hasDeviceKey: false })
		const newApp = renderAppOnDevice(newDevice)

		await newApp.pressButton('Use this device')

		expect(await newApp.findByText(EMPTY_LIST_TEXT)).toBeOnTheScreen()
		expect(await oldApp.findByText('Your account moved to another device')).toBeOnTheScreen()
	})

	it('continues with the same key after secure storage throws once', async () => {
		const device = await createSignedInDevice(doctor)
		jest.spyOn(device.dependencies.keyStore, 'getSecret').mockRejectedValueOnce(
			new Error('The keychain is locked')
		)
		const app = renderAppOnDevice(device)
		await app.findByText(/could not open this phone’s secure storage/)

		await app.pressButton('Try again')

		expect(await app.findByText(EMPTY_LIST_TEXT)).toBeOnTheScreen()
		expect(await doctor.readUser()).toMatchObject({ keyVersion: 1 })
	})
})

describe('a push', () => {
	const TITLE = 'Your document has been reviewed'

	function buildPayload() {
		return {
			kind: 'credentialDecision',
			targetId: doctor.latestCredential.id,
			createdAt: Date.now()
		}
	}

	function findTargetScreen(app) {
		return app.findByRole('tab', { name: 'More', selected: true })
	}

	it('opens its screen from the toast of a running app', async () => {
		const app = await renderHome()
		await sendPush(context, [doctor.id], buildPayload())

		fireEvent.press(await app.findByText(TITLE))

		expect(await findTargetScreen(app)).toBeOnTheScreen()
	})

	it('opens its screen from the system notification of an app in the background', async () => {
		const app = await renderHome()
		const { pushGateway } = app.device.dependencies
		setAppState('background')
		await sendPush(context, [doctor.id], buildPayload())
		await waitUntil(() =>
			expect(pushGateway.presentedNotifications).toMatchObject([{ title: TITLE }])
		)

		setAppState('active')
		pushGateway.emitOpen(pushGateway.presentedNotifications[0].payload)

		expect(await findTargetScreen(app)).toBeOnTheScreen()
	})

	it('opens its screen when the tap launches the app', async () => {
		const app = await renderHome()
		await app.stop()

		app.device.dependencies.pushGateway.emitOpen(buildPayload())
		app.start()

		expect(await findTargetScreen(app)).toBeOnTheScreen()
	})

	it('is unread behind the bell until the list is opened, even without the permission', async () => {
		await sendPush(context, [doctor.id], buildPayload())
		const device = await createSignedInDevice(doctor)
		device.dependencies.pushGateway.setPermissionGranted(false)
		const app = renderAppOnDevice(device)

		await app.pressButton('Notifications, some unread')
		expect(await app.findByText(TITLE)).toBeOnTheScreen()

		await app.pressButton('Back')
		expect(await app.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen()
	})
})
