import { fireEvent, screen } from '@testing-library/react-native'

import { QueuedPostCard } from '@/components/community/QueuedPostCard'
import { Button } from '@/components/ui'
import { usePostQueue, useQueuedPosts } from '@/hooks/community/usePostQueue'

import { renderScreen } from '@tests/support/render-screen'

import { SignOutButton } from './SignOutButton'

const POST = { id: 'queued', boardId: 'anonymous', title: 'Locum', body: 'Who?', uploads: [] }

function ScreenWithQueue() {
	const queue = usePostQueue()
	const [queuedPost] = useQueuedPosts([])
	return (
		<>
			<Button label='Post' onPress={() => queue.enqueuePost(POST)} />
			{queuedPost && <QueuedPostCard post={queuedPost} />}
			<SignOutButton />
		</>
	)
}

it('warns that a queued post will be lost', async () => {
	await renderScreen(ScreenWithQueue, { isOffline: true })
	fireEvent.press(screen.getByRole('button', { name: 'Post' }))
	await screen.findByText(POST.title)

	fireEvent.press(screen.getByRole('button', { name: 'Sign out' }))

	expect(await screen.findByText(/1 post has not been published/)).toBeOnTheScreen()
})
