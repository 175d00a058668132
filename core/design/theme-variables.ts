import { type ColorScheme, THEME_COLORS } from './colors'

/** `surfaceElevated` becomes `surface-elevated`, the token's name in classes and CSS variables. */
export function toCssName(token: string): string {
	return token.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)
}

/** Returns the red, green and blue channels (0 to 255) of a `#RRGGBB` colour. */
export function parseHexColor(hexColor: string): number[] {
	return [1, 3, 5].map(offset => parseInt(hexColor.slice(offset, offset + 2), 16))
}

/** The CSS variables that the Tailwind preset reads, such as `'--color-primary': '124 66 240'`. */
export function getThemeVariables(scheme: ColorScheme): Record<string, string> {
	return Object.fromEntries(
		Object.entries(THEME_COLORS[scheme]).map(([token, hexColor]) => [
			`--color-${toCssName(token)}`,
			parseHexColor(hexColor).join(' ')
		])
	)
}
