import { z } from 'zod'

import { createLineSchema } from '../text/text.schema'
import { parseInput } from './parse-input'

it('names the parameter, its size and the limit', () => {
	const schema = z.object({ recipientIds: z.array(z.string()).max(50) })

	expect(() => parseInput(schema, { recipientIds: Array(51).fill('id') })).toThrow(
		'recipientIds.length is 51; the maximum is 50'
	)
})

it('reports the length of refused text and not its content', () => {
	const schema = z.object({ title: createLineSchema({ max: 2 }) })

	expect(() => parseInput(schema, { title: '당직🩺' })).toThrow(
		/^title\.length is 3; the maximum is 2$/
	)
})

it('refuses an object that has a length and no usable toString', () => {
	expect(() => parseInput(z.string().min(1), { length: 0, toString: 0 })).toThrow(
		expect.objectContaining({ code: 'invalid-input' })
	)
})
