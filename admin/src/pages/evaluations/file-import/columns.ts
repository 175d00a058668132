import { SCORE_CATEGORIES } from '@core/evaluations/scores'
import { LANGUAGES } from '@core/i18n/define-strings'

import { consoleEvaluationsStrings } from '../evaluations.strings'
import { createLabelLookup } from './label-lookup'

export const COLUMNS = [
	'year',
	'hospitalName',
	'specialty',
	...SCORE_CATEGORIES,
	'respondentCount',
	'summary'
] as const
export type ColumnName = (typeof COLUMNS)[number]

/** How far down a sheet its header can be. */
export const HEADER_SEARCH_ROW_COUNT = 50

/** A row with fewer known names is a title or a note. */
const MIN_HEADER_COLUMN_COUNT = 3

/** Accepted besides the template's own headers. */
const HEADER_ALIASES: Record<ColumnName, string[]> = {
	year: ['Evaluation year', '년도', '평가 연도', '평가 년도', '조사 연도'],
	hospitalName: ['Training hospital', '병원', '병원 이름', '수련병원', '수련병원명'],
	specialty: ['Speciality', 'Department', '진료과', '진료과목', '수련과목', '전공', '과목'],
	hours: ['Work hours', '근무', '근로 시간', '수련 시간'],
	education: ['교육 환경', '수련 교육'],
	welfare: ['복리 후생'],
	safety: ['안전 환경'],
	respondentCount: ['Responses', 'Number of respondents', '응답자', '응답 수', '응답 인원'],
	summary: ['Comment', 'Comments', '의견', '요약', '총평', '종합 의견']
}

export const findColumn = createLabelLookup(COLUMNS, column => [
	column,
	...LANGUAGES.map(language => consoleEvaluationsStrings[language].columns[column]),
	...HEADER_ALIASES[column]
])

export interface Header {
	rowIndex: number
	/** By cell index. Undefined for a column that is not imported. */
	columns: (ColumnName | undefined)[]
	missingColumns: ColumnName[]
}

/** Returns the first of the rows that name the most columns. */
export function findHeader(rows: string[][]): Header | undefined {
	return rows
		.slice(0, HEADER_SEARCH_ROW_COUNT)
		.map((cells, rowIndex) => {
			const columns = cells.map(findColumn)
			return {
				rowIndex,
				columns,
				missingColumns: COLUMNS.filter(column => !columns.includes(column))
			}
		})
		.filter(header => COLUMNS.length - header.missingColumns.length >= MIN_HEADER_COLUMN_COUNT)
		.sort((first, second) => first.missingColumns.length - second.missingColumns.length)[0]
}
