import fc from 'fast-check'

import { OPERATIONS } from '@core/api/operations'

import { createRecruiter } from '@tests/support/accounts'
import {
	createCorruptedInput,
	describeInput,
	generateOversizedInputs
} from '@tests/support/schema-inputs'
import { createServerContext } from '@tests/support/server-context'
import { readAllDocuments } from '@tests/support/stored-documents'

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 12 }

let caller
let initialDocuments

beforeAll(async () => {
	caller = await createRecruiter(createServerContext(), { isModerator: true })
	initialDocuments = await readAllDocuments(caller.context.firestore)
})

describe.each(Object.entries(OPERATIONS))('%s', (operation, { input: schema }) => {
	it('refuses malformed input as invalid-input', async () => {
		const malformedInput = createCorruptedInput(describeInput(schema)).filter(
			input => !schema.safeParse(input).success
		)

		await fc.assert(
			fc.asyncProperty(malformedInput, input =>
				expect(caller.callApi(operation, input)).rejects.toMatchObject({
					code: 'invalid-input'
				})
			),
			PROPERTY_OPTIONS
		)
	})

	it('limits the size of every string, list and map', () => {
		const unlimitedPaths = [...generateOversizedInputs(describeInput(schema))]
			.filter(
				({ path, input }) =>
					!schema
						.safeParse(input)
						.error?.issues.some(issue => issue.path.join() === path.join())
			)
			.map(({ path }) => path.join('.'))

		expect(unlimitedPaths).toEqual([])
	})
})

it.each(['unknownOperation', 'constructor', '__proto__', null])(
	'refuses the operation name %j',
	async operation => {
		await expect(caller.callApi(operation, {})).rejects.toMatchObject({ code: 'invalid-input' })
	}
)

it('has written nothing for any of the refused requests', async () => {
	expect(await readAllDocuments(caller.context.firestore)).toEqual(initialDocuments)
})
