import { createInstance } from 'i18next'
import { z } from 'zod'

import { commonStrings } from './common.strings'
import { localizeSchema } from './validation-message'

const i18n = createInstance()
void i18n.init({
	lng: 'en',
	initAsync: false,
	resources: {
		en: { common: commonStrings.en, errors: { 'too-early': 'Choose {{year}} or later.' } }
	}
})

it.each([
	['an empty string', z.string().min(1), '', 'This is required.'],
	['a missing choice', z.enum(['doctor']), null, 'This is required.'],
	['an unchecked box', z.literal(true), false, 'This is required.'],
	['a long string', z.string().max(5000), 'a'.repeat(5001), 'Use at most 5,000 characters.'],
	['a long array', z.array(z.number()).max(2), [1, 2, 3], 'Choose at most 2.'],
	['a large number', z.number().max(5), 6, 'Enter 5 or less.'],
	['an exclusive minimum', z.number().positive(), 0, 'Enter more than 0.'],
	['a malformed e-mail address', z.email(), 'hana@', 'Enter a valid e-mail address.'],
	[
		'an error code',
		z.number().refine(() => false, {
			message: 'year is 1',
			params: { errorCode: 'too-early', year: 1950 }
		}),
		1,
		'Choose 1950 or later.'
	],
	['a refinement with no message', z.string().refine(() => false), 'a', 'Check this value.']
])('describes %s', (_description, schema, input, expected) => {
	const { error } = localizeSchema(z.object({ field: schema }), i18n.t).safeParse({
		field: input
	})

	expect(error.issues).toMatchObject([{ path: ['field'], message: expected }])
})

it('returns the output of the wrapped schema', () => {
	expect(localizeSchema(z.string().trim(), i18n.t).parse(' Hana ')).toBe('Hana')
})
