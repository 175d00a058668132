import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { type PropsWithChildren, type ReactElement, useEffect } from 'react'
import { useColorScheme } from 'react-native'

import { THEME_COLORS } from '@core/design/colors'

import { ColorSchemeContext } from '@/hooks/useTheme'
import { useAppearanceStore } from '@/store/appearance.store'

/** Resolves the colour scheme and applies it to the status bar and the window background. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
	const preference = useAppearanceStore(state => state.theme)
	const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
	const scheme = preference === 'system' ? systemScheme : preference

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
