import { THEME_COLORS, TINT_OPACITY } from './colors'
import { toCssName } from './theme-variables'
import { TYPE_SCALE } from './type-scale'

const colors = Object.fromEntries(
	Object.keys(THEME_COLORS.light)
		.map(toCssName)
		.map(name => [name, `rgb(var(--color-${name}) / <alpha-value>)`])
)

const fontSize = Object.fromEntries<[string, string]>(
	Object.entries(TYPE_SCALE).map(([name, size]) => [
		name,
		[`${size.fontSize}px`, `${size.lineHeight}px`]
	])
)

/** Shared by the app and the console. The root element must set `getThemeVariables(scheme)`. */
export const tailwindPreset = {
	theme: {
		extend: {
			colors,
			fontSize,
			opacity: { 12: String(TINT_OPACITY) },
			borderRadius: { control: '12px', card: '16px', sheet: '24px' }
		}
	}
}
