import { fireEvent, screen } from '@testing-library/react-native'

import { ApiError } from '@core/api/api-error'

import { renderComponent } from '@tests/support/render-screen'

import { GroupMemberPicker } from './GroupMemberPicker'

jest.mock('@/hooks/messaging/useRecentProfiles', () => ({
	useRecentProfiles: () => [
		{
			id: 'jiho',
			name: 'Park Jiho',
			role: 'doctor',
			specialty: null,
			school: null,
			affiliation: ''
		}
	]
}))
jest.mock('@/services/directory/profile.service', () => ({
	searchProfiles: async () => ({ items: [], nextCursor: null })
}))

async function chooseColleague(memberCount, onSubmit) {
	const memberIds = Array.from({ length: memberCount }, (_, index) => `member${index}`)
	await renderComponent(
		<GroupMemberPicker
			title='Add members'
			submitLabel='Add'
			memberIds={memberIds}
			onSubmit={onSubmit}
		/>
	)
	fireEvent.press(await screen.findByRole('checkbox'))
}

describe('GroupMemberPicker', () => {
	it('refuses the 201st member and names the limit', async () => {
		await chooseColleague(200)

		expect(await screen.findByText('A group can have at most 200 members.')).toBeOnTheScreen()
		expect(screen.getByRole('checkbox')).not.toBeChecked()
	})

	it('names a member whom the server refuses, and keeps the selection', async () => {
		await chooseColleague(2, () =>
			Promise.reject(new ApiError('member-unavailable', 'Refused', { userId: 'jiho' }))
		)

		fireEvent.press(screen.getByRole('button', { name: 'Add' }))

		expect(
			await screen.findByText('Park Jiho cannot be added to this group.')
		).toBeOnTheScreen()
		expect(screen.getByRole('checkbox')).toBeChecked()
	})
})
