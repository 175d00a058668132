const { tailwindPreset } = require('./core/design/tailwind-preset')

/** @type {import('tailwindcss').Config} */
module.exports = {
	content: {
		relative: true,
		files: ['./app/**/*.{ts,tsx}', './core/design/tones.ts']
	},
	presets: [require('nativewind/preset'), { ...tailwindPreset, presets: [] }],
	darkMode: 'class',
	// Each Pretendard weight is a family of its own, so `font-bold` selects a family.
	corePlugins: { fontWeight: false },
	theme: {
		extend: {
			fontFamily: {
				normal: 'Pretendard-Regular',
				semibold: 'Pretendard-SemiBold',
				bold: 'Pretendard-Bold'
			}
		}
	}
}
