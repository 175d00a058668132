import { AccessibilityInfo } from 'react-native'

import { renderUi } from '@tests/support/render-ui'

import { FieldError } from './Field'

it('announces an error to screen readers', async () => {
	await renderUi(<FieldError message='Enter a name.' />)

	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.')
})
