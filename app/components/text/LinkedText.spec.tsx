import { fireEvent, screen } from '@testing-library/react-native'
import { openURL } from 'expo-linking'

import { renderComponent } from '@tests/support/render-screen'

import { LinkedText } from './LinkedText'

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }))

describe('LinkedText', () => {
	it('opens a tapped web address', async () => {
		await renderComponent(<LinkedText text='자료는 example.com/sepsis 참고하세요.' />)

		fireEvent.press(screen.getByRole('link'))

		expect(openURL).toHaveBeenCalledWith('https://example.com/sepsis')
	})

	it('links no other scheme and no dosage', async () => {
		await renderComponent(
			<LinkedText text='javascript:alert(1) file:///etc/hosts 0.5 mg b.i.d' />
		)

		expect(screen.queryByRole('link')).toBeNull()
	})
})
