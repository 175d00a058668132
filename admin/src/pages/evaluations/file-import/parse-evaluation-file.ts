import { getEvaluationKey } from '@core/evaluations/evaluation'
import type { EvaluationDetails } from '@core/evaluations/evaluation.schema'
import { LIMITS } from '@core/limits'
import { normalizeText } from '@core/text/text'

import { COLUMNS, type Header, findColumn, findHeader } from './columns'
import { type ImportIssue, type RowLocation, UnreadableFileError } from './import-issue'
import { parseRow } from './parse-row'
import { type CsvEncoding, type Sheet, readSheets } from './read-sheets'

const BYTES_PER_MEGABYTE = 1024 * 1024

export interface ParseRequest {
	file: File
	encoding: CsvEncoding
}

/** A file with any issue yields no rows. */
export interface ParsedFile {
	rows: EvaluationDetails[]
	issues: ImportIssue[]
}

interface DataRow {
	cells: string[]
	header: Header
	location: RowLocation
}

function assertHeaderIsComplete(
	{ rowIndex, columns, missingColumns }: Header,
	sheetName?: string
): void {
	const location = { sheetName, rowNumber: rowIndex + 1 }
	if (missingColumns.length > 0) {
		throw new UnreadableFileError({
			...location,
			code: 'missingColumn',
			columns: missingColumns
		})
	}
	const repeatedColumns = COLUMNS.filter(
		column => columns.indexOf(column) !== columns.lastIndexOf(column)
	)
	if (repeatedColumns.length > 0) {
		throw new UnreadableFileError({
			...location,
			code: 'repeatedColumn',
			columns: repeatedColumns
		})
	}
}

/** Empty rows, and the header repeated for each printed page, hold no data. */
function holdsData({ cells, header }: DataRow): boolean {
	return (
		cells.some(cell => cell !== '') &&
		!header.columns.every((column, index) => findColumn(cells[index] ?? '') === column)
	)
}

/** Returns undefined for a sheet without a header, such as a cover sheet. */
function listDataRows({ sheetName, rows }: Sheet): DataRow[] | undefined {
	const header = findHeader(rows)
	if (!header) return undefined

	assertHeaderIsComplete(header, sheetName)
	return rows
		.map((cells, index) => ({
			cells: cells.map(normalizeText),
			header,
			location: { sheetName, rowNumber: index + 1 }
		}))
		.slice(header.rowIndex + 1)
		.filter(holdsData)
}

async function readDataRows({ file, encoding }: ParseRequest): Promise<DataRow[]> {
	if (file.size > LIMITS.importFileByteLength) {
		throw new UnreadableFileError({
			code: 'fileTooLarge',
			limit: LIMITS.importFileByteLength / BYTES_PER_MEGABYTE
		})
	}

	const sheets = await readSheets(file, encoding)
	const tables = sheets.map(listDataRows).filter(table => table !== undefined)
	if (tables.length === 0) throw new UnreadableFileError({ code: 'noHeader' })

	const dataRows = tables.flat()
	if (dataRows.length === 0) throw new UnreadableFileError({ code: 'noRows' })
	if (dataRows.length > LIMITS.importRowCount) {
		throw new UnreadableFileError({ code: 'tooManyRows', limit: LIMITS.importRowCount })
	}
	return dataRows
}

function parseDataRows(dataRows: DataRow[]): ParsedFile {
	const issues: ImportIssue[] = []
	const rowsByKey = new Map<string, { details: EvaluationDetails; location: RowLocation }>()

	for (const { cells, header, location } of dataRows) {
		const { details, issues: rowIssues } = parseRow(cells, header)
		issues.push(...rowIssues.map(issue => ({ ...issue, ...location })))
		if (!details) continue

		const key = getEvaluationKey(details)
		const earlierRow = rowsByKey.get(key)
		if (!earlierRow) rowsByKey.set(key, { details, location })
		else if (JSON.stringify(earlierRow.details) !== JSON.stringify(details)) {
			issues.push({ ...location, code: 'conflictingRow', otherRow: earlierRow.location })
		}
	}

	return {
		issues,
		rows: issues.length > 0 ? [] : [...rowsByKey.values()].map(row => row.details)
	}
}

export async function parseEvaluationFile(request: ParseRequest): Promise<ParsedFile> {
	try {
		return parseDataRows(await readDataRows(request))
	} catch (error) {
		if (error instanceof UnreadableFileError) return { rows: [], issues: [error.issue] }
		throw error
	}
}
