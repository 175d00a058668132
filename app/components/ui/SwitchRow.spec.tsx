import { screen } from '@testing-library/react-native'

import { renderUi } from '@tests/support/render-ui'

import { SwitchRow } from './SwitchRow'

describe('SwitchRow', () => {
	it('names the switch with the prop that the native control reads', async () => {
		await renderUi(<SwitchRow title='Anonymous' value={false} onChange={jest.fn()} />)

		expect(screen.getByLabelText('Anonymous')).toHaveProp('accessibilityLabel', 'Anonymous')
	})
})
