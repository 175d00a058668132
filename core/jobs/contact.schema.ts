import { z } from 'zod'

import { normalizeLine } from '../text/text'
import { emailSchema } from '../text/text.schema'

const MAX_PHONE_NUMBER_LENGTH = 20
const SEPARATORS = /[\s().\u2010-\u2015\u2212-]/g
const KOREAN_COUNTRY_CODE = /^\+820?/
/** An area or mobile prefix with a subscriber number, or a nationwide number such as 1588-0000. */
const KOREAN_NUMBER = /^(?:(02|050\d|0[1-9]\d)(\d{3,4})|(1[568]\d{2}))(\d{4})$/
const NORMALIZED_NUMBER = /^(?:(?:\d+-)+\d{4}|\+\d{7,15})$/

/** Groups a Korean number as `010-1234-5678`. Any other text only loses its separators. */
function normalizePhoneNumber(text: string): string {
	const compactText = normalizeLine(text)
		.normalize('NFKC')
		.replace(SEPARATORS, '')
		.replace(KOREAN_COUNTRY_CODE, '0')
	const groups = KOREAN_NUMBER.exec(compactText)?.slice(1)
	return groups ? groups.filter(Boolean).join('-') : compactText
}

export const contactSchema = z.object({
	contactEmail: emailSchema,
	/** Empty when not given. */
	contactPhone: z
		.string()
		.overwrite(normalizePhoneNumber)
		.max(MAX_PHONE_NUMBER_LENGTH)
		.refine(number => number === '' || NORMALIZED_NUMBER.test(number), {
			message: 'Expected a Korean phone number, or an international one that starts with +',
			params: { errorCode: 'phone-number-invalid' }
		})
})

export type Contact = z.output<typeof contactSchema>
