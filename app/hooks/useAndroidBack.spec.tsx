import { renderHook } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'

import { useAndroidBack } from './useAndroidBack'

it('returns Back to the navigator once it is disabled', () => {
	jest.replaceProperty(Platform, 'OS', 'android')
	const remove = jest.fn()
	const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove })
	const { rerender } = renderHook(isEnabled => useAndroidBack(jest.fn(), isEnabled), {
		initialProps: true
	})

	rerender(false)

	expect(addEventListener).toHaveBeenCalledTimes(1)
	expect(remove).toHaveBeenCalledTimes(1)
})
