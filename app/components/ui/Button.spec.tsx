import { fireEvent, screen } from '@testing-library/react-native'

import { ApiError } from '@core/api/api-error'
import { errorStrings } from '@core/api/error-codes'

import { renderUi } from '@tests/support/render-ui'

import { Button } from './Button'

it('ignores a second tap while the first is pending', async () => {
	const onPress = jest.fn(() => new Promise(() => {}))
	await renderUi(<Button label='Apply' onPress={onPress} />)

	fireEvent.press(screen.getByRole('button', { name: 'Apply' }))
	fireEvent.press(screen.getByRole('button', { name: 'Apply', busy: true }))

	expect(onPress).toHaveBeenCalledTimes(1)
})

it("reports a failed action in the user's words", async () => {
	await renderUi(
		<Button
			label='Apply'
			onPress={() => Promise.reject(new ApiError('unavailable', 'timeout'))}
		/>
	)

	fireEvent.press(screen.getByRole('button', { name: 'Apply' }))

	expect(await screen.findByText(errorStrings.en.unavailable)).toBeOnTheScreen()
})

it('is enabled again after a failed action', async () => {
	await renderUi(<Button label='Apply' onPress={() => Promise.reject(new Error('timeout'))} />)

	fireEvent.press(screen.getByRole('button', { name: 'Apply' }))

	expect(await screen.findByRole('button', { name: 'Apply', busy: false })).toBeEnabled()
})
