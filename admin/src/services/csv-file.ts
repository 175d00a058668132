import Papa from 'papaparse'

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF'

// Papa Parse's own pattern misses a formula that contains a line break.
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsv(rows: (string | number)[][]): string {
	return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_START, quotes: true })
}

export function downloadCsv(fileName: string, rows: (string | number)[][]): void {
	const link = document.createElement('a')
	link.href = URL.createObjectURL(new Blob([formatCsv(rows)], { type: 'text/csv' }))
	link.download = `${fileName}.csv`
	link.click()
	URL.revokeObjectURL(link.href)
}
