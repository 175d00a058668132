import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While mounted, calls `onBack` for Android Back in place of the navigator. A native modal handles Back itself. */
export function useAndroidBack(onBack: () => void): void {
	const notifyBack = useEffectEvent(onBack)

	useEffect(() => {
		if (Platform.OS !== 'android') return undefined
		const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
			notifyBack()
			return true
		})
		return (): void => subscription.remove()
	}, [])
}
