import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { getPostDraftKey } from '@/services/community/unsent-posts'

import { NO_POSTING_BAN, buildClub } from '@tests/support/community-views'
import { pressButton } from '@tests/support/press'
import { renderScreen } from '@tests/support/render-screen'

import { NewPostScreen } from './NewPostScreen'

async function renderComposer({
	boardId = 'anonymous',
	title = 'Locum cover',
	body = 'Who is free?',
	api = {}
} = {}) {
	const createPost = jest.fn()
	const { session } = await renderScreen(NewPostScreen, {
		params: { boardId },
		api: { ...NO_POSTING_BAN, createPost, ...api }
	})
	fireEvent.changeText(await screen.findByLabelText('Title'), title)
	fireEvent.changeText(screen.getByLabelText('Text'), body)
	return { session, createPost }
}

it('anonymity: warns that an anonymous author is easy to guess in a club of four', async () => {
	await renderComposer({
		boardId: 'club-hikers',
		api: { getClub: () => buildClub({ memberCount: 4 }) }
	})

	fireEvent(screen.getByLabelText('Anonymous'), 'valueChange', true)

	expect(await screen.findByText(/an anonymous author is easy to guess/)).toBeOnTheScreen()
})

it('sends a post with a phone number only after a warning', async () => {
	const { createPost } = await renderComposer({ body: 'Call 010-1234-5678' })

	await pressButton('Post anonymously')
	await screen.findByText('This looks like a phone number')
	expect(createPost).not.toHaveBeenCalled()
	await pressButton('Send anyway')

	await waitFor(() => expect(createPost).toHaveBeenCalledTimes(1))
})

it('keeps a title that is too long, and names the limit', async () => {
	const title = '가'.repeat(101)
	await renderComposer({ title })

	await pressButton('Post anonymously')

	expect(await screen.findByText('Use at most 100 characters.')).toBeOnTheScreen()
	expect(screen.getByLabelText('Title')).toHaveDisplayValue(title)
})

it("lets a title's 100th syllable be finished, with a counter and no maxLength", async () => {
	await renderComposer({ title: `${'가'.repeat(99)}하` })

	expect(screen.getByText('100 / 100', { includeHiddenElements: true })).toBeOnTheScreen()
	expect(screen.getByLabelText('Title')).not.toHaveProp('maxLength')
})

it('does not save the draft again when a syllable is committed after posting', async () => {
	const { session, createPost } = await renderComposer()
	await pressButton('Post anonymously')
	await waitFor(() => expect(createPost).toHaveBeenCalled())

	fireEvent.changeText(screen.getByLabelText('Text'), 'Who is free?요')

	expect(await session.storage.readValue(getPostDraftKey('anonymous'))).toBeNull()
})

it('shows a banned member when they can post again', async () => {
	await renderComposer({
		api: { getPostingBan: () => ({ endsAt: Date.parse('2099-03-08T14:59:59Z') }) }
	})

	expect(await screen.findByText(/paused your posting until 8 Mar.* 2099/)).toBeOnTheScreen()
	expect(screen.queryByRole('button', { name: 'Post anonymously' })).toBeNull()
})
