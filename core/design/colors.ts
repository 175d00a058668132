export type ColorScheme = 'light' | 'dark'

const LIGHT_COLORS = {
	background: '#F6F5FA',
	surface: '#FFFFFF',
	surfaceElevated: '#EDECF4',
	border: '#DBD9E3',
	foreground: '#1B1825',
	foregroundMuted: '#625D78',
	primary: '#7C42F0',
	onPrimary: '#FFFFFF',
	primaryText: '#6928E8',
	success: '#166B34',
	warning: '#855400',
	danger: '#B71C1C',
	info: '#175CA3',
	gradientTop: '#DBD1F0'
}

export type ColorToken = keyof typeof LIGHT_COLORS
export type ThemeColors = Record<ColorToken, string>

const DARK_COLORS: ThemeColors = {
	background: '#161320',
	surface: '#1C1929',
	surfaceElevated: '#252136',
	border: '#2E2B3B',
	foreground: '#F7F5FF',
	foregroundMuted: '#A09BB5',
	primary: '#7C42F0',
	onPrimary: '#FFFFFF',
	primaryText: '#B08DF6',
	success: '#4ADE80',
	warning: '#F4AF25',
	danger: '#F87171',
	info: '#6CB2F0',
	gradientTop: '#2D165A'
}

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
	light: LIGHT_COLORS,
	dark: DARK_COLORS
}

/** A tint is its colour at this opacity: `bg-success/12`. */
export const TINT_OPACITY = 0.12
