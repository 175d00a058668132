import { THEME_COLORS, TINT_OPACITY } from './colors'
import { getThemeVariables, parseHexColor } from './theme-variables'
import { TONE_TOKENS } from './tones'

const MIN_TEXT_CONTRAST = 4.5

function getLuminance(channels) {
	const [red, green, blue] = channels
		.map(channel => channel / 255)
		.map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(...colors) {
	const luminances = colors.map(getLuminance)
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each(['light', 'dark'])('the %s theme', scheme => {
	const getChannels = token => parseHexColor(THEME_COLORS[scheme][token])

	describe.each(['background', 'surface', 'surfaceElevated'])('on %s', surface => {
		it.each(['foreground', ...Object.values(TONE_TOKENS)])('%s text reaches 4.5:1', token => {
			expect(
				getContrastRatio(getChannels(token), getChannels(surface))
			).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
		})
	})

	describe.each(['background', 'surface'])('on its own tint over %s', surface => {
		it.each(Object.values(TONE_TOKENS))('%s text reaches 4.5:1', token => {
			const text = getChannels(token)
			const tint = getChannels(surface).map(
				(channel, index) => channel + (text[index] - channel) * TINT_OPACITY
			)

			expect(getContrastRatio(text, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
		})
	})

	it('the label of a primary button reaches 4.5:1', () => {
		expect(
			getContrastRatio(getChannels('onPrimary'), getChannels('primary'))
		).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
	})
})

it('exposes a token as RGB channels under a kebab-case variable', () => {
	expect(getThemeVariables('dark')['--color-surface-elevated']).toBe('37 33 54')
})
