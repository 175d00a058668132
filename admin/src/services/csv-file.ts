import Papa from 'papaparse'

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF'

// Papa Parse's own pattern misses a formula that contains a line break.
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/
// Excel turns the range `1-4` into a date, and `007` into 7.
const CONVERTIBLE_TEXT = /^(\d+( ?[-/:] ?\d+)+|0\d+)$/
const ESCAPED_TEXT = new RegExp(`${FORMULA_START.source}|${CONVERTIBLE_TEXT.source}`)

/** Text that a spreadsheet would run or convert gets a leading apostrophe. */
export function formatCsv(rows: (string | number)[][]): string {
	return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: ESCAPED_TEXT, quotes: true })
}

export function downloadCsv(fileName: string, rows: (string | number)[][]): void {
	const link = document.createElement('a')
	link.href = URL.createObjectURL(new Blob([formatCsv(rows)], { type: 'text/csv' }))
	link.download = `${fileName}.csv`
	link.click()
	URL.revokeObjectURL(link.href)
}
