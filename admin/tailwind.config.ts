import type { Config } from 'tailwindcss'
import createPlugin from 'tailwindcss/plugin'

import { tailwindPreset } from '../core/design/tailwind-preset'
import { getThemeVariables } from '../core/design/theme-variables'

const LIGHT_THEME = { ...getThemeVariables('light'), colorScheme: 'light' }
const DARK_THEME = { ...getThemeVariables('dark'), colorScheme: 'dark' }

export default {
	content: { relative: true, files: ['./src/**/*.{ts,tsx}', '../core/design/tones.ts'] },
	presets: [tailwindPreset],
	theme: { extend: { fontFamily: { sans: ['Pretendard', 'system-ui', 'sans-serif'] } } },
	plugins: [
		createPlugin(({ addBase }) =>
			addBase({
				':root': LIGHT_THEME,
				':root[data-theme=dark]': DARK_THEME,
				'@media (prefers-color-scheme: dark)': {
					':root:not([data-theme=light])': DARK_THEME
				}
			})
		)
	]
} satisfies Config
