import { act, fireEvent, screen } from '@testing-library/react-native'

import { renderUi } from '@tests/support/render-ui'

import { ImageViewer } from './ImageViewer'

const POST_SOURCE = { uri: 'https://media.test/post/1?signature=a', cacheKey: 'post/1' }
const DECRYPTED_SOURCE = { uri: 'data:image/jpeg;base64,AAAA' }

async function renderViewer(props) {
	await renderUi(<ImageViewer isOpen onClose={() => {}} {...props} />)
	return screen.findByLabelText('Photo')
}

describe('ImageViewer', () => {
	it('caches an image by its path', async () => {
		const image = await renderViewer({ sources: [POST_SOURCE] })

		expect(image.props).toMatchObject({
			cachePolicy: 'memory-disk',
			source: [{ cacheKey: 'post/1' }]
		})
	})

	it('does not cache an image without a cache key', async () => {
		const image = await renderViewer({ sources: [DECRYPTED_SOURCE] })

		expect(image.props.cachePolicy).toBe('none')
	})

	it('moves to the next image', async () => {
		await renderViewer({ sources: [POST_SOURCE, DECRYPTED_SOURCE] })

		fireEvent.press(screen.getByRole('button', { name: 'Next photo' }))

		expect(screen.getByText('2 of 2')).toBeTruthy()
		expect(screen.getByLabelText('Photo').props.source).toMatchObject([DECRYPTED_SOURCE])
	})

	it('loads the image again after a failure and a retry', async () => {
		const image = await renderViewer({ sources: [POST_SOURCE], onRetry: async () => {} })
		act(() => image.props.onError({ nativeEvent: { error: 'status 400' } }))

		fireEvent.press(screen.getByText('Try again'))

		expect(await screen.findByLabelText('Photo')).toBeTruthy()
	})
})
