import { z } from 'zod'

import { MEMBER_ROLES } from '../account/user'
import { LIMITS } from '../limits'
import { SPECIALTIES } from '../reference/specialties'
import { createLineSchema } from '../text/text.schema'

const LICENCE_NUMBER_PATTERN = /^(?:제|no\.?)?0*([1-9]\d{0,5})호?$/i

/** Returns the digits of a number typed as it is printed (`제 123456 호`), or null. */
function parseLicenceNumber(text: string): string | null {
	return LICENCE_NUMBER_PATTERN.exec(text.normalize('NFKC').replace(/\s/g, ''))?.[1] ?? null
}

/** The typed part of a registration. The field that does not apply to the role comes out as null. */
export const credentialDetailsSchema = z
	.object({
		name: createLineSchema({ max: LIMITS.nameLength }),
		role: z.enum(MEMBER_ROLES),
		number: createLineSchema({ max: LIMITS.studentNumberLength }),
		specialty: z.enum(SPECIALTIES).nullable(),
		school: createLineSchema({ max: LIMITS.organizationNameLength }).nullable(),
		affiliation: createLineSchema({ min: 0, max: LIMITS.organizationNameLength })
	})
	.superRefine(({ role, number, school }, context) => {
		if (role === 'doctor' && parseLicenceNumber(number) === null) {
			context.addIssue({
				code: 'custom',
				path: ['number'],
				message: 'Expected a licence number of up to six digits',
				params: { errorCode: 'licence-number-invalid' }
			})
		}
		if (role === 'student' && school === null) {
			context.addIssue({
				code: 'invalid_type',
				path: ['school'],
				expected: 'string',
				input: school
			})
		}
	})
	.overwrite(details =>
		details.role === 'doctor'
			? {
					...details,
					number: parseLicenceNumber(details.number) ?? details.number,
					school: null
				}
			: { ...details, number: details.number.normalize('NFKC'), specialty: null }
	)

export type CredentialDetails = z.output<typeof credentialDetailsSchema>
