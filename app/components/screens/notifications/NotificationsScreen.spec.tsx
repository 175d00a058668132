import { act, fireEvent, screen } from '@testing-library/react-native'

import { renderScreen } from '@tests/support/render-screen'

import { NotificationsScreen } from './NotificationsScreen'

it('says so when the account can no longer open the screen of a notification', async () => {
	const { session } = await renderScreen(NotificationsScreen, { isOffline: true })
	const notification = { id: 'old', kind: 'newApplication', targetId: 'posting', createdAt: 1 }
	act(() => session.recentNotifications.setState({ value: [notification] }))

	fireEvent.press(await screen.findByText('Your posting has a new applicant'))

	expect(await screen.findByText('This is no longer available')).toBeOnTheScreen()
})
