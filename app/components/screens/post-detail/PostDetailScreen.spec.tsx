import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { ApiError } from '@core/api/api-error'

import { useOpenSurveysQuery } from '@/hooks/surveys/useSurveyQueries'
import { PushRouter } from '@/navigation/PushRouter'

import { NO_POSTING_BAN, buildComment, buildPostDetail } from '@tests/support/community-views'
import { pressButton } from '@tests/support/press'
import { renderScreen } from '@tests/support/render-screen'

import { PostDetailScreen } from './PostDetailScreen'

jest.mock('@/services/directory/block.service', () => ({
	...jest.requireActual('@/services/directory/block.service'),
	setUserBlocked: async () => {}
}))

const NAMED_INPUT_LABEL = 'Comment with my name'

async function renderThread({ post = {}, comments = [], api = {}, user = {} } = {}) {
	await renderScreen(PostDetailScreen, {
		params: { postId: 'post' },
		user,
		api: {
			...NO_POSTING_BAN,
			getPost: () => buildPostDetail(post),
			listComments: () => ({ items: comments, nextCursor: null }),
			...api
		}
	})
	await screen.findByText('Night shift handover')
}

function sendComment(text) {
	fireEvent.changeText(screen.getByLabelText(/^Comment (anonymously|with my name)$/), text)
	return pressButton('Send')
}

function createCommentStub() {
	return jest.fn(({ commentId, body }) => buildComment(commentId, { body }))
}

it('shows a like at once, and takes it back when the request fails', async () => {
	let rejectRequest
	await renderThread({
		api: { setPostLiked: () => new Promise((_, reject) => (rejectRequest = reject)) }
	})

	fireEvent.press(screen.getByRole('checkbox', { name: '3 likes' }))
	await screen.findByRole('checkbox', { name: '4 likes', checked: true })
	rejectRequest(new ApiError('unavailable', 'Injected failure'))

	expect(
		await screen.findByRole('checkbox', { name: '3 likes', checked: false })
	).toBeOnTheScreen()
})

it('sends an anonymous reply', async () => {
	const createComment = createCommentStub()
	await renderThread({ comments: [buildComment('first')], api: { createComment } })

	await pressButton('Reply to Anon 2')
	fireEvent.press(screen.getByRole('switch', { name: 'Anonymous' }))
	await sendComment('Could you share it?')

	await screen.findByRole('heading', { name: '1 comment' })
	expect(screen.getByText('Could you share it?')).toBeOnTheScreen()
	expect(createComment.mock.calls).toMatchObject([
		[{ repliedCommentId: 'first', isAnonymous: true }]
	])
})

async function sendFailingComment() {
	const createComment = createCommentStub().mockRejectedValueOnce(
		new ApiError('unavailable', 'Injected failure')
	)
	await renderThread({ api: { createComment } })

	await sendComment('Thank you')
	await screen.findByText(/could not reach Wardroom/)
	return createComment
}

it('gives back the text of a failed comment', async () => {
	await sendFailingComment()

	expect(screen.getByLabelText(NAMED_INPUT_LABEL)).toHaveDisplayValue('Thank you')
})

it('resends a failed comment under the same id', async () => {
	const createComment = await sendFailingComment()

	await pressButton('Send')

	await waitFor(() => expect(createComment).toHaveBeenCalledTimes(2))
	expect(createComment.mock.calls[1]).toEqual(createComment.mock.calls[0])
})

it('shows a comment that was published although its response was lost', async () => {
	let storedComments = []
	await renderThread({
		api: {
			listComments: () => ({ items: storedComments, nextCursor: null }),
			createComment({ commentId, body }) {
				storedComments = [buildComment(commentId, { body })]
				throw new ApiError('unavailable', 'Injected failure')
			}
		}
	})

	await sendComment('Thank you')

	expect(await screen.findByRole('button', { name: 'Reply to Anon 2' })).toBeOnTheScreen()
})

it('keeps a comment with a resident registration number when the warning is declined', async () => {
	await renderThread()

	await sendComment('900101-1234567')
	await screen.findByText('This looks like a resident registration number')
	await pressButton('Keep editing')

	expect(await screen.findByLabelText(NAMED_INPUT_LABEL)).toHaveDisplayValue('900101-1234567')
})

it('starts anonymous in a thread where the member has a handle', async () => {
	await renderThread({ post: { ownAnonHandle: 2 } })

	expect(screen.getByRole('switch', { name: 'Anonymous' })).toBeChecked()
})

it("replaces a student's composer on a field board with the reason", async () => {
	await renderThread({ user: { role: 'student', specialty: null } })

	expect(screen.getByText(/Students can take part in the anonymous board/)).toBeOnTheScreen()
	expect(screen.queryByRole('button', { name: 'Send' })).toBeNull()
})

it("blocks an anonymous commenter by the thread's handle", async () => {
	const blockAnonymousAuthor = jest.fn()
	await renderThread({ comments: [buildComment('first')], api: { blockAnonymousAuthor } })

	await pressButton('Options for the comment by Anon 2')
	await pressButton('Block Anon 2')
	await pressButton('Block')

	await waitFor(() =>
		expect(blockAnonymousAuthor).toHaveBeenCalledWith({ postId: 'post', anonHandle: 2 })
	)
})

it('reports a comment with its reason', async () => {
	const createReport = jest.fn(() => ({ isDuplicate: false }))
	await renderThread({ comments: [buildComment('first')], api: { createReport } })

	await pressButton('Options for the comment by Anon 2')
	await pressButton('Report')
	fireEvent.press((await screen.findAllByRole('radio'))[0])
	await pressButton('Send report')

	await waitFor(() =>
		expect(createReport.mock.calls).toMatchObject([
			[{ target: { type: 'comment', id: 'first', parentId: 'post' }, reason: 'privacy' }]
		])
	)
})

it('lets its author delete the post', async () => {
	const deletePost = jest.fn()
	await renderThread({ post: { isOwn: true }, api: { deletePost } })

	await pressButton('More options')
	await pressButton('Delete')
	await screen.findByText('Delete this post?')
	await pressButton('Delete')

	await screen.findByText('Post deleted')
	expect(deletePost).toHaveBeenCalledWith({ postId: 'post' })
})

it('offers another member neither to edit nor to delete the post', async () => {
	await renderThread()

	await pressButton('More options')

	await screen.findByRole('button', { name: 'Report' })
	expect(screen.queryAllByRole('button', { name: /^(Edit|Delete)$/ })).toHaveLength(0)
})

it('attributes the post of a deleted account to "deleted member"', async () => {
	await renderThread({ post: { author: { kind: 'deleted' } } })

	expect(screen.getByText('deleted member')).toBeOnTheScreen()
})

describe('beside an unrelated query', () => {
	let api, session

	function ThreadWithSurveyQuery(props) {
		useOpenSurveysQuery()
		return (
			<>
				<PostDetailScreen {...props} />
				<PushRouter />
			</>
		)
	}

	beforeEach(async () => {
		api = {
			...NO_POSTING_BAN,
			getPost: () => buildPostDetail(),
			listComments: jest.fn(() => ({
				items: [
					buildComment('first', {
						author: { kind: 'named', id: 'yuna', name: 'Han Yuna', photoPath: null }
					})
				],
				nextCursor: null
			})),
			listOpenSurveys: jest.fn(() => ({ items: [], nextCursor: null }))
		}
		;({ session } = await renderScreen(ThreadWithSurveyQuery, {
			params: { postId: 'post' },
			api
		}))
		await screen.findByText('Han Yuna')
	})

	it('reloads only the thread after a push about a comment', async () => {
		act(() =>
			session.pushGateway.emitReceive({ kind: 'comment', targetId: 'post', createdAt: 1 })
		)

		await waitFor(() => expect(api.listComments).toHaveBeenCalledTimes(2))
		expect(api.listOpenSurveys).toHaveBeenCalledTimes(1)
	})

	it('reloads only the thread after a member is blocked', async () => {
		await pressButton('Options for the comment by Han Yuna')
		await pressButton('Block Han Yuna')
		await pressButton('Block')

		await waitFor(() => expect(api.listComments).toHaveBeenCalledTimes(2))
		expect(api.listOpenSurveys).toHaveBeenCalledTimes(1)
	})
})
