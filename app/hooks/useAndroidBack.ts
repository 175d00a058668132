import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While `isEnabled`, calls `onBack` for Android Back in place of the navigator. A native modal handles Back itself. */
export function useAndroidBack(onBack: () => void, isEnabled = true): void {
	const notifyBack = useEffectEvent(onBack)

	useEffect(() => {
		if (Platform.OS !== 'android' || !isEnabled) return undefined
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			notifyBack()
			return true
		})
		return (): void => subscription.remove()
	}, [isEnabled])
}
