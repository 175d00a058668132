import { createContext, useContext } from 'react'

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@core/design/colors'

export const ColorSchemeContext = createContext<ColorScheme>('light')

/** The active theme, for props that take a colour value and no class. */
export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
	const scheme = useContext(ColorSchemeContext)
	return { scheme, colors: THEME_COLORS[scheme] }
}
