import { credentialDetailsSchema } from './credential.schema'

const DOCTOR = {
	name: '김민준',
	role: 'doctor',
	number: '123456',
	specialty: 'surgery',
	school: null,
	affiliation: ''
}
const STUDENT = {
	...DOCTOR,
	role: 'student',
	number: '2024-A1234',
	specialty: null,
	school: '고려대학교'
}

describe('a doctor', () => {
	it.each(['12345', '제 12345 호', '제12345호', 'No. 12345', '012345', '１２３４５', ' 12 345 '])(
		'has the licence number 12345 after typing %j',
		number => {
			expect(credentialDetailsSchema.parse({ ...DOCTOR, number }).number).toBe('12345')
		}
	)

	it.each(['1234567', '0', '12a45', '-12345'])('cannot use the licence number %j', number => {
		const { error } = credentialDetailsSchema.safeParse({ ...DOCTOR, number })

		expect(error?.issues).toMatchObject([
			{ path: ['number'], params: { errorCode: 'licence-number-invalid' } }
		])
	})

	it('loses a school that was entered before the role changed', () => {
		expect(credentialDetailsSchema.parse({ ...DOCTOR, school: '고려대학교' })).toEqual(DOCTOR)
	})
})

describe('a student', () => {
	it('keeps the letters and hyphens of a student number', () => {
		expect(credentialDetailsSchema.parse(STUDENT).number).toBe('2024-A1234')
	})

	it('needs a school', () => {
		const { error } = credentialDetailsSchema.safeParse({ ...STUDENT, school: null })

		expect(error?.issues).toMatchObject([{ path: ['school'] }])
	})

	it('loses a specialty that was chosen before the role changed', () => {
		expect(credentialDetailsSchema.parse({ ...STUDENT, specialty: 'surgery' })).toEqual(STUDENT)
	})
})
