import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context'

import pretendardBold from '@/assets/fonts/Pretendard-Bold.otf'
import pretendardRegular from '@/assets/fonts/Pretendard-Regular.otf'
import pretendardSemiBold from '@/assets/fonts/Pretendard-SemiBold.otf'
import { ErrorBoundary } from '@/components/layout/ErrorBoundary'
import { Layer } from '@/components/ui/Layer'
import { LanguageProvider } from '@/i18n/LanguageProvider'
import type { KeyValueStore } from '@/libs/device/key-value-store'
import {
	type AppearanceStore,
	AppearanceStoreContext,
	loadAppearanceStore
} from '@/store/appearance.store'
import { OverlayStoreContext, createOverlayStore } from '@/store/overlay.store'

import '../../global.css'

import { ThemeProvider } from './ThemeProvider'

const FONTS = {
	'Pretendard-Regular': pretendardRegular,
	'Pretendard-SemiBold': pretendardSemiBold,
	'Pretendard-Bold': pretendardBold
}

void SplashScreen.preventAutoHideAsync()

interface UiProviderProps extends PropsWithChildren {
	/** Holds the theme and language preferences. */
	storage: KeyValueStore
}

/** Everything the design system needs. The splash screen stays until fonts and preferences are loaded. */
export function UiProvider({ storage, children }: UiProviderProps): ReactElement | null {
	const [appearanceStore, setAppearanceStore] = useState<AppearanceStore | null>(null)
	const [overlayStore] = useState(createOverlayStore)
	const [areFontsLoaded, fontError] = useFonts(FONTS)
	const isReady = appearanceStore !== null && (areFontsLoaded || fontError !== null)

	useEffect(() => {
		void loadAppearanceStore(storage).then(setAppearanceStore)
	}, [storage])

	useEffect(() => {
		if (isReady) void SplashScreen.hideAsync()
	}, [isReady])

	if (!isReady) return null

	return (
		<GestureHandlerRootView>
			<SafeAreaProvider initialMetrics={initialWindowMetrics}>
				<KeyboardProvider>
					<AppearanceStoreContext value={appearanceStore}>
						<OverlayStoreContext value={overlayStore}>
							<ThemeProvider>
								<LanguageProvider>
									<Layer id={null}>
										<ErrorBoundary>{children}</ErrorBoundary>
									</Layer>
								</LanguageProvider>
							</ThemeProvider>
						</OverlayStoreContext>
					</AppearanceStoreContext>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	)
}
