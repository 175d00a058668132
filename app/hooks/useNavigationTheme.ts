import { DefaultTheme, type Theme } from '@react-navigation/native'
import { useMemo } from 'react'

import { useTheme } from './useTheme'

/** The active theme in React Navigation's shape, so that transitions show the right background. */
export function useNavigationTheme(): Theme {
	const { scheme, colors } = useTheme()
	return useMemo(
		() => ({
			dark: scheme === 'dark',
			fonts: DefaultTheme.fonts,
			colors: {
				primary: colors.primaryText,
				background: colors.background,
				card: colors.surface,
				text: colors.foreground,
				border: colors.border,
				notification: colors.primary
			}
		}),
		[scheme, colors]
	)
}
