import { screen } from '@testing-library/react-native'

import { NO_POSTING_BAN, buildClub } from '@tests/support/community-views'
import { pressButton } from '@tests/support/press'
import { renderScreen } from '@tests/support/render-screen'

import { ClubDetailScreen } from './ClubDetailScreen'

function renderClub({ isMember }) {
	return renderScreen(ClubDetailScreen, {
		params: { clubId: 'hikers' },
		api: {
			...NO_POSTING_BAN,
			listPosts: () => ({ items: [], nextCursor: null }),
			getClub: () => buildClub({ isMember }),
			joinClub: () => (isMember = true),
			leaveClub: () => (isMember = false)
		}
	})
}

it('shows "No posts yet" under the description of a club without posts', async () => {
	await renderClub({ isMember: true })

	expect(await screen.findByText('No posts yet')).toBeOnTheScreen()
	expect(screen.getByText('One mountain a month.')).toBeOnTheScreen()
})

it('joins the club', async () => {
	await renderClub({ isMember: false })

	await pressButton('Join Weekend hikers')

	expect(await screen.findByText('Joined')).toBeOnTheScreen()
})

it('leaves the club after a confirmation', async () => {
	await renderClub({ isMember: true })

	await pressButton('More options')
	await pressButton('Leave club')
	await screen.findByText('Leave Weekend hikers?')
	await pressButton('Leave club')

	expect(await screen.findByRole('button', { name: 'Join Weekend hikers' })).toBeOnTheScreen()
})
