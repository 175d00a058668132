import { act, screen, waitFor } from '@testing-library/react-native'
import { create } from 'zustand'

import { ApiError } from '@core/api/api-error'

import { Text } from '@/components/ui'

import { renderUi } from '@tests/support/render-ui'

import { PagedList } from './PagedList'

function TitleList(queryState) {
	const query = {
		items: [],
		isLoading: false,
		error: null,
		isLoadingMore: false,
		updatedAt: Date.now(),
		loadMore: jest.fn(),
		refresh: jest.fn(),
		...queryState
	}
	return (
		<PagedList
			query={query}
			keyExtractor={title => title}
			renderItem={title => <Text>{title}</Text>}
			empty={<Text>No posts yet</Text>}
		/>
	)
}

function renderList(queryState, options) {
	return renderUi(<TitleList {...queryState} />, options)
}

it('shows cached items under the Offline banner', async () => {
	await renderList({ items: ['Sepsis checklist'] }, { isOffline: true })

	expect(await screen.findByText('Sepsis checklist')).toBeOnTheScreen()
	expect(screen.getByText('Offline')).toBeOnTheScreen()
})

it('offers a retry in place of the empty state when the first page fails', async () => {
	await renderList({ error: new ApiError('internal', 'handler failed') })

	expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen()
	expect(screen.queryByText('No posts yet')).toBeNull()
})

it('requests the next page when the first has no items', async () => {
	const loadMore = jest.fn()

	await renderList({ loadMore })

	await waitFor(() => expect(loadMore).toHaveBeenCalledTimes(1))
})

it('ignores the late layout event of a removed row', async () => {
	const useQueryState = create(() => ({ items: ['Sepsis checklist', 'Night duty'] }))
	const ChangingList = () => <TitleList {...useQueryState()} />
	await renderUi(<ChangingList />)
	let cell = await screen.findByText('Night duty')
	while (!cell.props.onLayout) cell = cell.parent
	const { onLayout } = cell.props

	act(() => useQueryState.setState({ items: ['Sepsis checklist'] }))

	expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow()
})
