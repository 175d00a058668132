import { addScreenshotListener } from 'expo-screen-capture'

import type { ScreenCapture } from './screen-capture'

/** Android reports screenshots from version 14. Earlier versions need access to all photos, which the app does not request. */
export const expoScreenCapture: ScreenCapture = {
	onScreenshot(listener) {
		const subscription = addScreenshotListener(listener)
		return () => subscription.remove()
	}
}
