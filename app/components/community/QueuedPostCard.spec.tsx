import { screen } from '@testing-library/react-native'

import { renderComponent } from '@tests/support/render-screen'

import { QueuedPostCard } from './QueuedPostCard'

it('gives the end of a ban as a written date', async () => {
	const failure = { code: 'posting-banned', parameters: { endDate: '2027-03-08' } }

	await renderComponent(
		<QueuedPostCard post={{ id: 'refused', title: 'Locum cover', status: 'failed', failure }} />
	)

	expect(screen.getByText(/paused your posting until 8 Mar.* 2027/)).toBeOnTheScreen()
})
