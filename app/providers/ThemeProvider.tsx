import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { colorScheme } from 'nativewind'
import { type PropsWithChildren, type ReactElement, useEffect } from 'react'
import { useColorScheme } from 'react-native'

import { THEME_COLORS } from '@core/design/colors'

import { ColorSchemeContext } from '@/hooks/useTheme'
import { useAppearanceStore } from '@/store/appearance.store'

/** Resolves the colour scheme and applies it to the status bar, the window background and native controls. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
	const preference = useAppearanceStore(state => state.theme)
	const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
	const scheme = preference === 'system' ? systemScheme : preference

	// Scroll indicators, text selection menus and system pickers follow the native appearance.
	useEffect(() => {
		colorScheme.set(preference)
	}, [preference])

	useEffect(() => {
		void setBackgroundColorAsync(THEME_COLORS[scheme].background)
	}, [scheme])

	return (
		<ColorSchemeContext value={scheme}>
			<StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
			{children}
		</ColorSchemeContext>
	)
}
