import Papa from 'papaparse'

import { formatCsv } from './csv-file'

function formatAndParse(text) {
	return Papa.parse(formatCsv([[text]]), { delimiter: ',' }).data
}

describe('formatCsv', () => {
	it('starts with the byte order mark that makes Excel read UTF-8', () => {
		expect(formatCsv([['당직']])).toBe('\uFEFF"당직"')
	})

	it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', '1-4', '007'])(
		'marks %j as text',
		text => {
			expect(formatAndParse(text)).toEqual([[`'${text}`]])
		}
	)

	it.each(['<script>alert(1)</script>', 'first\nsecond', 'a, "b"; c'])(
		'keeps %j in one cell',
		text => {
			expect(formatAndParse(text)).toEqual([[text]])
		}
	)
})
