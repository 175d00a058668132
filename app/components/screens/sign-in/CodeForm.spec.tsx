import { fireEvent, screen } from '@testing-library/react-native'

import { renderComponent } from '@tests/support/render-screen'

import { CodeForm } from './CodeForm'

beforeEach(async () => {
	await renderComponent(
		<CodeForm sentCode={{ email: 'kim@wardroom.test', sentAt: Date.now() }} />
	)
	fireEvent.changeText(screen.getByLabelText('Six-digit code'), '4829')
	fireEvent.press(screen.getByRole('button', { name: 'Continue' }))
})

it('asks for the remaining digits when Continue is pressed early', () => {
	expect(screen.getByText('Enter all six digits.')).toBeOnTheScreen()
})

it('removes that message at the next digit', () => {
	fireEvent.changeText(screen.getByLabelText('Six-digit code'), '48291')

	expect(screen.queryByText('Enter all six digits.')).toBeNull()
})
