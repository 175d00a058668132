import { ANSWERS, QUESTIONS } from '@tests/support/surveys'

import { buildResponseTable } from './response-table'

describe('buildResponseTable', () => {
	it('puts each answer under its question, with a column per multiple-choice option', () => {
		const [headers, cells] = buildResponseTable(QUESTIONS, [ANSWERS], 'Response')

		expect(Object.fromEntries(headers.map((header, index) => [header, cells[index]]))).toEqual({
			Response: 1,
			'Q1. How many night shifts?': '1 to 4',
			'Q2. What helps you recover? [Sleep]': 1,
			'Q2. What helps you recover? [Exercise]': 0,
			'Q2. What helps you recover? [Coffee]': 1,
			'Q3. How rested are you?': 3,
			'Q4. Anything else?': 'More sleep'
		})
	})

	it('leaves the cells of skipped questions empty', () => {
		expect(buildResponseTable(QUESTIONS, [{}], 'Response')[1]).toEqual([
			1,
			'',
			'',
			'',
			'',
			'',
			''
		])
	})
})
