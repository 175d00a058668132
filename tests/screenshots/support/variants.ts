import type { Page } from '@playwright/test'

import { TYPE_SCALE } from '@core/design/type-scale'
import type { Language } from '@core/i18n/define-strings'

/** A wider page is a desktop window, which keeps its viewport and font size in both themes. */
const MAX_PHONE_WIDTH = 430

/** A light variant is the page as its Playwright project opens it. */
const DARK_VARIANTS = {
	en: { viewport: { width: 360, height: 800 }, fontScale: 1.4 },
	ko: { viewport: { width: MAX_PHONE_WIDTH, height: 932 }, fontScale: 1 }
}

/**
 * A phone's font scale multiplies `fontSize` and `lineHeight`, and nothing else. The browser drops
 * `maxFontSizeMultiplier`, so the tab bar's, which is far below the others, is repeated here.
 */
function getFontScaleCss(fontScale: number) {
	const typeScaleRules = Object.entries(TYPE_SCALE).map(
		([name, { fontSize, lineHeight }]) => `:root .text-${name} {
			font-size: calc(${fontSize}px * var(--font-scale));
			line-height: calc(${lineHeight}px * var(--font-scale));
		}`
	)
	return `
		:root { --font-scale: ${fontScale} }
		[role=tab] { --font-scale: ${Math.min(fontScale, 1.15)} }
		:root body :is(input, textarea) { font-size: ${TYPE_SCALE.body.fontSize * fontScale}px; line-height: 1.35 }
		${typeScaleRules.join('\n')}`
}

/** Switches an open page to its dark variant. The returned function switches it back. */
export async function applyDarkVariant(page: Page, language: Language) {
	const { viewport, fontScale } = DARK_VARIANTS[language]
	const lightViewport = page.viewportSize()
	const isPhone = lightViewport.width <= MAX_PHONE_WIDTH
	const [styleTag] = await Promise.all([
		isPhone && fontScale > 1 ? page.addStyleTag({ content: getFontScaleCss(fontScale) }) : null,
		page.setViewportSize(isPhone ? viewport : lightViewport),
		page.emulateMedia({ colorScheme: 'dark' })
	])

	return function restoreLightVariant() {
		return Promise.all([
			styleTag?.evaluate(element => element.remove()),
			page.setViewportSize(lightViewport),
			page.emulateMedia({ colorScheme: 'light' })
		])
	}
}
