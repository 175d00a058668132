import { compile } from 'html-to-text'

import { normalizeLine, truncateText } from '@core/text/text'

const TITLE_LENGTH = 300
const SUMMARY_LENGTH = 300

/** The library would otherwise add bullets, quote marks or upper case to these. */
const BLOCK_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'ul', 'ol', 'li', 'td', 'th']
const SKIPPED_TAGS = ['img', 'figure', 'hr']

/** A `<` that opens no formatting tag. Headlines put names in angle brackets, as in `<JAMA>`. */
const LITERAL_ANGLE_BRACKET =
	/<(?!\/?(a|b|br|em|font|i|p|span|strong|sub|sup|u)(\s*\/?>|\s+[\w-]+=))/gi

const convertHtml = compile({
	wordwrap: false,
	limits: { maxDepth: 100 },
	selectors: [
		{ selector: 'a', format: 'inline' },
		// Without a mark, 10<sup>9</sup> would read as 109.
		{ selector: 'sup', format: 'inlineSurround', options: { prefix: '^', suffix: '' } },
		...BLOCK_TAGS.map(selector => ({ selector, format: 'block' })),
		...SKIPPED_TAGS.map(selector => ({ selector, format: 'skip' }))
	]
})

export function toPlainTitle(html: string): string {
	const text = convertHtml(html.replace(LITERAL_ANGLE_BRACKET, '&lt;'))
	return truncateText(normalizeLine(text), TITLE_LENGTH)
}

export function toPlainSummary(html: string): string {
	return truncateText(normalizeLine(convertHtml(html)), SUMMARY_LENGTH)
}
