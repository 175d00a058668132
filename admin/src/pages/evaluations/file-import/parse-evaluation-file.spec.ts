import writeWorkbook from 'write-excel-file/universal'

import { LIMITS } from '@core/limits'

import { parseEvaluationFile } from './parse-evaluation-file'

const HEADER =
	'Year,Hospital,Specialty,Working hours,Education,Welfare,Safety,Respondents,Comment summary'
const ROW = '2026,한빛병원,Surgery,3.1,4.5,3.8,4,42,Good teaching'
const CELLS = [2026, '한빛병원', 'Surgery', 3.1, 4.5, 3.8, 4, 42, 'Good teaching']
const EXPECTED_ROW = {
	year: 2026,
	hospitalName: '한빛병원',
	specialty: 'surgery',
	scores: { hours: 3.1, education: 4.5, welfare: 3.8, safety: 4 },
	respondentCount: 42,
	summary: 'Good teaching'
}
const KOREAN_WINDOWS_CSV = Buffer.from(
	`${HEADER}\n${ROW}`.replace('한빛병원', '\xC7\xD1\xBA\xFB\xBA\xB4\xBF\xF8'),
	'latin1'
)

function parseContent(content, { fileName = 'evaluations.csv', encoding = 'utf-8' } = {}) {
	return parseEvaluationFile({ file: new File([content], fileName), encoding })
}

async function parseWorkbook(rowsBySheet) {
	const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data }))
	return parseContent(await writeWorkbook(sheets).toBlob(), { fileName: 'evaluations.XLSX' })
}

describe('a CSV file as people save it', () => {
	it.each([
		['no irregularity', `${HEADER}\n${ROW}`],
		['a byte order mark and mixed line ends', `\uFEFF${HEADER}\r\n${ROW}\n`],
		['a title above the header', `2026 evaluation; final; all hospitals\n\n${HEADER}\n${ROW}`],
		['empty rows', `${HEADER}\n\n,,,,,,,,\n${ROW}\n , \n`],
		[
			'upper-case headers with notes',
			`${HEADER.toUpperCase().replace('SAFETY', 'SAFETY (0-5)')}\n${ROW}`
		],
		[
			'semicolons and decimal commas',
			`${HEADER}\n${ROW}`.replaceAll(',', ';').replaceAll('.', ',')
		],
		['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
		['an extra column', `No.,${HEADER}\n1,${ROW}`],
		['a repeated header and row', `${HEADER}\n${ROW}\n${HEADER}\n${ROW}`],
		[
			'formatted numbers',
			`${HEADER}\n"2,026",한빛병원,Surgery,3.1E+00,４．５,3.80,4.0,42.0,Good teaching`
		],
		[
			'Korean headers in another order, units and a former specialty name',
			'병원명,진료과,연도,안전,복지,교육,근무시간,응답자수,의견 요약\n한빛병원,일반외과,2026년,4점,3.8,4.5,3.1,42명,Good teaching'
		],
		['decomposed Hangul', `${HEADER.replace('Year', '연도')}\n${ROW}`.normalize('NFD')]
	])('gives the same row with %s', async (_form, content) => {
		expect(await parseContent(content)).toEqual({ rows: [EXPECTED_ROW], issues: [] })
	})

	it('gives the same row in Korean Windows encoding', async () => {
		expect(await parseContent(KOREAN_WINDOWS_CSV, { encoding: 'euc-kr' })).toEqual({
			rows: [EXPECTED_ROW],
			issues: []
		})
	})
})

describe('a workbook', () => {
	it('gives the rows of every sheet that has a header', async () => {
		const { rows } = await parseWorkbook({
			Cover: [['Training environment evaluation']],
			Current: [['Final results'], [], HEADER.split(','), CELLS],
			Previous: [HEADER.split(','), CELLS.with(0, 2025)]
		})

		expect(rows).toEqual([EXPECTED_ROW, { ...EXPECTED_ROW, year: 2025 }])
	})

	it('locates an issue by the sheet and row that Excel shows', async () => {
		const { issues } = await parseWorkbook({
			Cover: [['Title']],
			Scores: [[], HEADER.split(','), [], CELLS.with(3, 7)]
		})

		expect(issues).toMatchObject([{ sheetName: 'Scores', rowNumber: 4, columns: ['hours'] }])
	})
})

describe('a file with a faulty row', () => {
	it.each([
		['4.5', '5.5', { code: 'aboveMaximum', columns: ['education'], value: '5.5', limit: 5 }],
		['4.5', '', { code: 'required', columns: ['education'] }],
		['4.5', '#DIV/0!', { code: 'notNumber' }],
		['2026', '26', { code: 'belowMinimum', columns: ['year'] }],
		['42', '4.5', { code: 'notInteger' }],
		['42', '4.000', { code: 'notInteger' }],
		['Surgery', 'Surgeon', { code: 'unknownSpecialty', value: 'Surgeon' }],
		['한빛병원', '가'.repeat(61), { code: 'tooLong', limit: 60 }],
		['3.1', '3,1', { code: 'extraCells' }],
		['3.8,4,42,Good teaching', '3,2,4,42,', { code: 'extraCells' }],
		['Good', '"Good', { code: 'unclosedQuote' }],
		['3.1', '3.2', { code: 'conflictingRow', otherRow: { rowNumber: 2 } }]
	])('yields only an issue when %s becomes "%s"', async (value, faultyValue, expectedIssue) => {
		const result = await parseContent(`${HEADER}\n${ROW}\n\n${ROW.replace(value, faultyValue)}`)

		expect(result).toMatchObject({ rows: [], issues: [{ ...expectedIssue, rowNumber: 4 }] })
	})
})

describe('a file that cannot be read', () => {
	it.each([
		['notUtf8', KOREAN_WINDOWS_CSV, {}],
		['noHeader', ROW, {}],
		['noRows', HEADER, {}],
		['missingColumn', `${HEADER.replace('Welfare', 'Pay')}\n${ROW}`, {}],
		['repeatedColumn', `${HEADER},복지\n${ROW},2`, {}],
		['unsupportedFormat', ROW, { fileName: 'evaluations.xls' }],
		['unreadableWorkbook', ROW, { fileName: 'evaluations.xlsx' }],
		['tooManyRows', HEADER + `\n${ROW}`.repeat(LIMITS.importRowCount + 1), {}],
		['fileTooLarge', Buffer.alloc(LIMITS.importFileByteLength + 1), {}]
	])('reports %s', async (code, content, options) => {
		expect(await parseContent(content, options)).toMatchObject({ rows: [], issues: [{ code }] })
	})
})
