import { act, fireEvent, waitFor } from '@testing-library/react-native'

import { MINUTE_MS } from '@core/time/durations'

import { deleteAccount } from '@functions/deletion/delete-account'

import { FAKE_PASSCODE_KEY } from '@dev/fakes/fake-device-authenticator'
import { createPendingDoctor, createVerifiedDoctor, signInAgain } from '@tests/support/accounts'
import { setAppState } from '@tests/support/app-state'
import { createColleagues, sendText } from '@tests/support/messaging-ui'
import { renderApp, renderAppOnDevice } from '@tests/support/render-app'
import { createSharedServerContext } from '@tests/support/server-context'
import { createSignedInDevice } from '@tests/support/test-device'
import { waitUntil } from '@tests/support/wait-until'

function createDoctor(overrides = {}) {
	return createVerifiedDoctor(createSharedServerContext(), overrides)
}

async function openMoreEntry(app, name) {
	await app.pressControl('tab', 'More')
	await app.pressButton(name)
}

describe('settings', () => {
	it('shows a saved affiliation on the More tab', async () => {
		const app = await renderApp(await createDoctor())
		await openMoreEntry(app, 'Profile')

		fireEvent.changeText(await app.findByLabelText('Affiliation'), 'Daon Hospital')
		await app.pressButton('Save')

		expect(await app.findByText('Internal Medicine · Daon Hospital')).toBeOnTheScreen()
	})

	it('stores a notification kind that is switched off', async () => {
		const doctor = await createDoctor()
		const app = await renderApp(doctor)
		await openMoreEntry(app, 'Notifications')

		fireEvent(
			await app.findByRole('switch', { name: 'Replies to my comments' }),
			'valueChange',
			false
		)

		const reference = doctor.context.firestore.doc(`users/${doctor.id}/settings/preferences`)
		await waitUntil(async () =>
			expect((await reference.get()).get('disabledNotificationKinds')).toEqual(['reply'])
		)
	})

	it('links to system settings when notifications are denied', async () => {
		const device = await createSignedInDevice(await createDoctor())
		device.dependencies.pushGateway.setPermissionGranted(false)
		const app = await renderAppOnDevice(device)

		await openMoreEntry(app, /Notifications are off/)

		expect(await app.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen()
	})
})

describe('signing out', () => {
	it('warns about unsent messages', async () => {
		const app = await renderApp((await createColleagues()).seoyeon)
		fireEvent.press(await app.findByText('Good morning'))
		await app.findByPlaceholderText('Message')
		app.device.network.setAirplaneMode(true)
		await sendText(app, 'On my way')
		await app.findByText('Sending')
		await app.pressButton('Back')

		await openMoreEntry(app, 'Sign out')

		expect(await app.findByText(/1 message has not been sent/)).toBeOnTheScreen()
	})

	it('leaves the next account on the phone nothing of the previous one', async () => {
		const app = await renderApp((await createColleagues()).seoyeon)
		await app.findByText('Good morning')
		await openMoreEntry(app, 'Sign out')
		await app.findByText('Sign out?')
		await app.pressButton('Sign out')
		await app.findByText('Welcome')

		await app.device.signIn(await createDoctor({ name: 'Han Yuna' }))

		await app.findByText('No conversations yet — start one')
		expect(
			app.queryByText(/Good morning|Park Jiho|Kim Seoyeon/, { includeHiddenElements: true })
		).toBeNull()
	})
})

describe('the app lock', () => {
	/** Accepts the offer on first entry. Every later prompt fails. */
	async function renderProtectedApp() {
		const device = await createSignedInDevice(await createDoctor())
		const { keyValueStore } = device.dependencies
		await keyValueStore.setItem(FAKE_PASSCODE_KEY, 'accept')
		const app = await renderAppOnDevice(device)
		await app.pressButton('Turn on')
		await waitUntil(async () =>
			(await keyValueStore.getAllKeys()).some(key => key.endsWith('isAppLockEnabled'))
		)
		await keyValueStore.setItem(FAKE_PASSCODE_KEY, 'refuse')
		await app.findByRole('tab', { name: 'Messages' })
		return app
	}

	function leaveApp(durationMs) {
		act(() => setAppState('background'))
		const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs)
		act(() => setAppState('active'))
		clock.mockRestore()
	}

	it('hides the content while the app is inactive, even when it is off', async () => {
		const app = await renderApp(await createDoctor())
		await app.findByRole('tab', { name: 'Messages' })

		act(() => setAppState('inactive'))

		expect(app.queryByRole('tab', { name: 'Messages' })).toBeNull()
	})

	it('holds after a restart until the user authenticates', async () => {
		const app = await renderProtectedApp()
		await app.restart()
		await app.findByRole('button', { name: 'Unlock', busy: false })
		expect(app.queryByRole('tab', { name: 'Messages' })).toBeNull()

		await app.device.dependencies.keyValueStore.setItem(FAKE_PASSCODE_KEY, 'accept')
		await app.pressButton('Unlock')

		expect(await app.findByRole('tab', { name: 'Messages' })).toBeOnTheScreen()
	})

	it('locks after a minute away, and not before', async () => {
		const app = await renderProtectedApp()

		leaveApp(MINUTE_MS / 2)
		expect(app.queryByText('Wardroom is locked')).toBeNull()
		leaveApp(MINUTE_MS)

		expect(app.getByText('Wardroom is locked')).toBeOnTheScreen()
	})
})

describe('account deletion', () => {
	it('is offered on the Pending screen and signs the user out', async () => {
		const applicant = await createPendingDoctor(createSharedServerContext())
		const app = await renderApp(applicant)

		await app.pressButton('Delete account')
		await app.pressButton('Delete my account')
		await app.findByText('Delete your account?')
		await app.pressButton('Delete my account')

		await app.findByText('Welcome')
		expect(await applicant.readUser()).toMatchObject({ accountStatus: 'deleting' })
	})

	it('can be cancelled by signing in before it runs', async () => {
		const doctor = await createDoctor()
		await doctor.callApi('requestDeletion', { shouldEraseContent: false })
		const app = await renderApp(await signInAgain(doctor))

		await app.pressButton('Cancel deletion')

		expect(await app.findByRole('tab', { name: 'Messages' })).toBeOnTheScreen()
	})

	it('deletion: a colleague with no cache still reads their own history, and sees "deleted member"', async () => {
		const { context, seoyeon, jiho } = await createColleagues()
		const { dueAt } = await seoyeon.callApi('requestDeletion', { shouldEraseContent: false })
		context.setTime(dueAt)
		await deleteAccount(context, seoyeon.id)

		const app = await renderApp(jiho)
		fireEvent.press(await app.findByText('deleted member'))

		await app.findByRole('button', { name: 'Back' })
		await waitFor(() => expect(app.getByText('Good morning')).toBeOnTheScreen())
	})
})
