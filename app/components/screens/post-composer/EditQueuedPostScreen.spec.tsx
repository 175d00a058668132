import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { NO_POSTING_BAN } from '@tests/support/community-views'
import { renderScreen } from '@tests/support/render-screen'

import { EditQueuedPostScreen } from './EditQueuedPostScreen'

it('sends a corrected post under its id, still anonymous', async () => {
	const createPost = jest.fn()
	const post = {
		id: 'refused',
		boardId: 'field-internalMedicine',
		title: 'First try',
		body: 'Who is free?',
		isAnonymous: true,
		uploads: [],
		status: 'failed'
	}
	await renderScreen(EditQueuedPostScreen, {
		params: { post },
		api: { ...NO_POSTING_BAN, createPost }
	})

	fireEvent.changeText(screen.getByLabelText('Title'), 'Second try')
	fireEvent.press(screen.getByRole('button', { name: 'Post anonymously' }))

	await waitFor(() =>
		expect(createPost.mock.calls).toMatchObject([
			[{ postId: 'refused', title: 'Second try', isAnonymous: true }]
		])
	)
})
