import type { z } from 'zod'

import {
	type EvaluationDetails,
	evaluationDetailsSchema
} from '@core/evaluations/evaluation.schema'
import { createScores } from '@core/evaluations/scores'
import { SPECIALTIES, getSpecialtySearchNames } from '@core/reference/specialties'

import type { ColumnName, Header } from './columns'
import type { ImportIssue } from './import-issue'
import { createLabelLookup } from './label-lookup'

/** Year, people and points. */
const KOREAN_UNIT = /\s?(년도?|명|점)$/
const DECIMAL_NUMBER = /^[+-]?(\d+|\d*[.,]\d+)(e[+-]?\d+)?$/i
/** As a count, `5.000` is 5 in one locale and 5000 in another. */
const AMBIGUOUS_INTEGER = /^\d[.,]000$/
const GROUPED_INTEGER = /^\d[., ']\d{3}$/

const findSpecialty = createLabelLookup(SPECIALTIES, specialty => [
	specialty,
	...getSpecialtySearchNames(specialty)
])

function removeUnit(text: string): string {
	return text.normalize('NFKC').replace(KOREAN_UNIT, '')
}

/** No score reaches 1,000, so a comma in one is always a decimal mark. */
function parseDecimal(text: string): number {
	const digits = removeUnit(text)
	return DECIMAL_NUMBER.test(digits) ? Number(digits.replace(',', '.')) : NaN
}

function parseInteger(text: string): number {
	const digits = removeUnit(text)
	if (AMBIGUOUS_INTEGER.test(digits)) return NaN
	return GROUPED_INTEGER.test(digits) ? Number(digits.replace(/\D/, '')) : parseDecimal(digits)
}

function describeFault(issue: z.core.$ZodIssue, column: ColumnName, value: string): ImportIssue {
	if (value === '' || issue.code === 'custom') return { code: 'required' }
	if (column === 'specialty') return { code: 'unknownSpecialty' }
	if (issue.code === 'too_small') return { code: 'belowMinimum', limit: Number(issue.minimum) }
	if (issue.code === 'too_big') {
		return {
			code: issue.origin === 'string' ? 'tooLong' : 'aboveMaximum',
			limit: Number(issue.maximum)
		}
	}
	return { code: issue.path[0] === 'scores' ? 'notNumber' : 'notInteger' }
}

/** `cells` are trimmed. The result has either `details` or at least one issue. */
export function parseRow(
	cells: string[],
	{ columns }: Header
): { details?: EvaluationDetails; issues: ImportIssue[] } {
	const getCell = (column: ColumnName): string => cells[columns.indexOf(column)] ?? ''

	// An unquoted comma shifts the later values: past the header, or into an empty summary.
	const hasShiftedValues = cells
		.slice(columns.length)
		.some(extraCell => extraCell !== '' || DECIMAL_NUMBER.test(getCell('summary')))
	if (hasShiftedValues) return { issues: [{ code: 'extraCells' }] }

	const { data: details, error } = evaluationDetailsSchema.safeParse({
		year: parseInteger(getCell('year')),
		hospitalName: getCell('hospitalName'),
		specialty: findSpecialty(getCell('specialty')),
		scores: createScores(category => parseDecimal(getCell(category))),
		respondentCount: parseInteger(getCell('respondentCount')),
		summary: getCell('summary')
	})

	const issues = (error?.issues ?? []).map(issue => {
		const column = issue.path.at(-1) as ColumnName
		const value = getCell(column)
		return { ...describeFault(issue, column, value), columns: [column], value }
	})
	return { details, issues }
}
