import fc from 'fast-check'

import { requestCodeSchema, verifyCodeSchema } from '@core/account/sign-in.schema'
import { OPERATIONS } from '@core/api/operations'

import { createFunctions } from '@functions/create-functions'

import { createRecruiter } from '@tests/support/accounts'
import {
	OVERSIZED_TEXT,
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

const callables = createFunctions(() => caller.context)

function callSignIn(name, data) {
	return callables[name]
		.run({ data, rawRequest: {} })
		.catch(error => Promise.reject(error.details))
}

const ENDPOINTS = [
	...Object.entries(OPERATIONS).map(([name, contract]) => [
		name,
		contract.input,
		input => caller.callApi(name, input)
	]),
	['requestCode', requestCodeSchema, input => callSignIn('requestCode', input)],
	['verifyCode', verifyCodeSchema, input => callSignIn('verifyCode', input)]
]

describe.each(ENDPOINTS)('%s', (_name, schema, sendInput) => {
	it('refuses malformed input as invalid-input', async () => {
		const malformedInput = createCorruptedInput(describeInput(schema)).filter(
			input => !schema.safeParse(input).success
		)

		await fc.assert(
			fc.asyncProperty(malformedInput, input =>
				expect(sendInput(input)).rejects.toMatchObject({
					code: 'invalid-input'
				})
			),
			PROPERTY_OPTIONS
		)
	})

	it('refuses oversized input as invalid-input', async () => {
		const inputs = [...generateOversizedInputs(describeInput(schema))].map(({ input }) => input)

		for (const input of [OVERSIZED_TEXT, ...inputs])
			await expect(sendInput(input)).rejects.toMatchObject({ code: 'invalid-input' })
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
