import { ANSWERS, QUESTIONS } from '@tests/support/surveys'

import { createResponseSchema, omitBlankAnswers } from './answers'

const schema = createResponseSchema(QUESTIONS)

describe('createResponseSchema', () => {
	it('accepts a response that skips an optional question', () => {
		const answers = { shifts: 0, recovery: [1], rest: 5 }

		expect(schema.parse(answers)).toStrictEqual(answers)
	})

	it('counts a repeated option once', () => {
		expect(schema.parse({ ...ANSWERS, recovery: [2, 0, 2] }).recovery).toEqual([0, 2])
	})

	it.each([
		['a missing required answer', { shifts: undefined }],
		['an option that does not exist', { shifts: 3 }],
		['several options for a single choice', { shifts: [0, 1] }],
		['an empty required selection', { recovery: [] }],
		['a value below the scale', { rest: 0 }],
		['text for a scale', { rest: '3' }],
		['text over the limit', { comment: '가'.repeat(1001) }],
		['an unknown question', { salary: 1 }]
	])('rejects %s', (_fault, changes) => {
		expect(schema.safeParse({ ...ANSWERS, ...changes }).success).toBe(false)
	})
})

describe('omitBlankAnswers', () => {
	it('drops white space and empty selections, and keeps the first option', () => {
		expect(omitBlankAnswers({ shifts: 0, recovery: [], comment: ' \n' })).toEqual({ shifts: 0 })
	})
})
