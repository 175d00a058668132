import { fireEvent, screen } from '@testing-library/react-native'

import { buildClub } from '@tests/support/community-views'
import { renderScreen } from '@tests/support/render-screen'

import { MyClubsScreen } from './MyClubsScreen'

it('opens a listed club', async () => {
	const club = buildClub()
	const { navigationActions } = await renderScreen(MyClubsScreen, {
		api: { listMyClubs: () => ({ items: [club], nextCursor: null }) }
	})

	fireEvent.press(await screen.findByText(club.name))

	expect(navigationActions).toMatchObject([{ name: 'ClubDetail', params: { clubId: club.id } }])
})
