import { fireEvent, screen } from '@testing-library/react-native'

import { buildPostDetail } from '@tests/support/community-views'
import { renderScreen } from '@tests/support/render-screen'

import { CommunitySearchScreen } from './CommunitySearchScreen'

it('continues past pages of candidates that hold no match', async () => {
	const titlesByPage = [[], ['당직표 하나'], [], [], ['당직표 둘']]
	function searchPosts({ cursor }) {
		const pageIndex = cursor?.[0] ?? 0
		return {
			items: titlesByPage[pageIndex].map(title => buildPostDetail({ id: title, title })),
			nextCursor: pageIndex + 1 < titlesByPage.length ? [pageIndex + 1] : null
		}
	}
	await renderScreen(CommunitySearchScreen, {
		params: { boardId: 'anonymous' },
		api: { searchPosts }
	})

	fireEvent.changeText(screen.getByLabelText('Search posts'), '당직표')

	expect(await screen.findByText('당직표 둘')).toBeOnTheScreen()
})
