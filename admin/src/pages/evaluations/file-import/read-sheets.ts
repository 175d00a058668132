import Papa from 'papaparse'
import readWorkbook from 'read-excel-file/universal'

import { HEADER_SEARCH_ROW_COUNT, findHeader } from './columns'
import { UnreadableFileError } from './import-issue'

/** In browsers, `euc-kr` is the whole Korean Windows code page 949. */
export type CsvEncoding = 'utf-8' | 'euc-kr'

export interface Sheet {
	sheetName?: string
	rows: string[][]
}

const DELIMITERS = [',', ';', '\t', '|']

function decodeText(bytes: ArrayBuffer, encoding: CsvEncoding): string {
	try {
		return new TextDecoder(encoding, { fatal: true }).decode(bytes)
	} catch (cause) {
		throw new UnreadableFileError(
			{ code: encoding === 'utf-8' ? 'notUtf8' : 'notKoreanWindows' },
			{ cause }
		)
	}
}

function readCsvSheet(bytes: ArrayBuffer, encoding: CsvEncoding): Sheet {
	const text = decodeText(bytes, encoding).replace(/\r*\n|\r/g, '\n')
	// A title row or decimal commas mislead Papa Parse's guess, so the header decides.
	const delimiter = DELIMITERS.find(candidate =>
		findHeader(
			Papa.parse<string[]>(text, { delimiter: candidate, preview: HEADER_SEARCH_ROW_COUNT })
				.data
		)
	)
	if (!delimiter) throw new UnreadableFileError({ code: 'noHeader' })

	const {
		data: rows,
		errors: [quoteError]
	} = Papa.parse<string[]>(text, { delimiter })
	if (quoteError) {
		throw new UnreadableFileError({
			code: 'unclosedQuote',
			rowNumber: (quoteError.row ?? 0) + 1
		})
	}
	return { rows }
}

async function readWorkbookSheets(bytes: ArrayBuffer): Promise<Sheet[]> {
	try {
		const sheets = await readWorkbook(new Uint8Array(bytes))
		return sheets.map(({ sheet, data }) => ({
			sheetName: sheets.length > 1 ? sheet : undefined,
			rows: data.map(cells => cells.map(cell => String(cell ?? '')))
		}))
	} catch (cause) {
		throw new UnreadableFileError({ code: 'unreadableWorkbook' }, { cause })
	}
}

export async function readSheets(file: File, encoding: CsvEncoding): Promise<Sheet[]> {
	if (/\.xlsx$/i.test(file.name)) return readWorkbookSheets(await file.arrayBuffer())
	if (/\.(csv|tsv|txt)$/i.test(file.name))
		return [readCsvSheet(await file.arrayBuffer(), encoding)]
	throw new UnreadableFileError({ code: 'unsupportedFormat' })
}
