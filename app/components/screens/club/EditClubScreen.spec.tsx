import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildClub } from '@tests/support/community-views'
import { renderScreen } from '@tests/support/render-screen'

import { EditClubScreen } from './EditClubScreen'

it('saves the changed details and goes back', async () => {
	const updateClub = jest.fn()
	const club = buildClub({ isOwner: true })
	const { navigationActions } = await renderScreen(EditClubScreen, {
		params: { club },
		api: { updateClub }
	})

	fireEvent.changeText(screen.getByLabelText('Name'), 'Trail runners')
	fireEvent.press(screen.getByRole('radio', { name: 'Sports' }))
	fireEvent.press(screen.getByRole('button', { name: 'Save' }))

	await waitFor(() => expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]))
	expect(updateClub.mock.calls).toMatchObject([
		[{ clubId: club.id, name: 'Trail runners', description: club.description, topic: 'sports' }]
	])
})
