import type { ScreenCapture } from '@/libs/device/screen-capture'

export interface FakeScreenCapture extends ScreenCapture {
	emitScreenshot(): void
}

export function createFakeScreenCapture(): FakeScreenCapture {
	const listeners = new Set<() => void>()

	return {
		onScreenshot(listener) {
			listeners.add(listener)
			return () => listeners.delete(listener)
		},
		emitScreenshot: () => listeners.forEach(listener => listener())
	}
}
