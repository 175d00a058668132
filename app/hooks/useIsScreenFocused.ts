import { NavigationContext } from '@react-navigation/native'
import { useCallback, useContext, useSyncExternalStore } from 'react'

/** Like `useIsFocused`, but it returns `true` outside a navigator, where that hook throws. */
export function useIsScreenFocused(): boolean {
	const navigation = useContext(NavigationContext)
	const subscribeToFocus = useCallback(
		(onChange: () => void) => {
			const removeFocusListener = navigation?.addListener('focus', onChange)
			const removeBlurListener = navigation?.addListener('blur', onChange)
			return (): void => {
				removeFocusListener?.()
				removeBlurListener?.()
			}
		},
		[navigation]
	)

	return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true)
}
