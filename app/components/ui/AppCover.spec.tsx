import { render } from '@testing-library/react-native'
import { BackHandler, Platform, View } from 'react-native'

import { OverlayStoreContext, createOverlayStore } from '@/store/overlay.store'

import { AppCover } from './AppCover'

it('leaves the app on Android Back, and keeps the event from the navigator', () => {
	jest.replaceProperty(Platform, 'OS', 'android')
	const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
	const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation()
	render(
		<OverlayStoreContext value={createOverlayStore()}>
			<AppCover>
				<View />
			</AppCover>
		</OverlayStoreContext>
	)
	const [, handleBackPress] = addEventListener.mock.lastCall

	const isHandled = handleBackPress()

	expect(isHandled).toBe(true)
	expect(exitApp).toHaveBeenCalledTimes(1)
})
