import { type ReactElement, useEffect, useLayoutEffect } from 'react'
import { BackHandler, Keyboard } from 'react-native'

import { useAndroidBack } from '@/hooks/useAndroidBack'
import { useOverlayStore } from '@/store/overlay.store'

/**
 * While mounted, draws `children` over the whole app, open sheets included, and keeps what is beneath mounted.
 * `children` can rely only on the contexts of `UiProvider`: pass everything else as props.
 */
export function AppCover({ children }: { children: ReactElement }): null {
	const setCover = useOverlayStore(state => state.setCover)

	// A layout effect, so that no frame shows the covered content.
	useLayoutEffect(() => {
		setCover(children)
		return () => setCover(null)
	}, [setCover, children])

	useEffect(() => {
		Keyboard.dismiss()
	}, [])

	useAndroidBack(() => BackHandler.exitApp())

	return null
}
