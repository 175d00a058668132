import { contactSchema } from './contact.schema'

const phoneSchema = contactSchema.shape.contactPhone

describe('contactPhone', () => {
	it.each([
		['010-1234-5678', '010-1234-5678'],
		['01012345678', '010-1234-5678'],
		[' 010 1234 5678 ', '010-1234-5678'],
		['０１０－１２３４－５６７８', '010-1234-5678'],
		['010.1234.5678', '010-1234-5678'],
		['+82 10-1234-5678', '010-1234-5678'],
		['+82 (0)10 1234 5678', '010-1234-5678'],
		['\u202D010\u20111234\u20115678\u202C', '010-1234-5678'],
		['(02) 123-4567', '02-123-4567'],
		['0212345678', '02-1234-5678'],
		['031)123-4567', '031-123-4567'],
		['15880000', '1588-0000'],
		['+1 (213) 555-0100', '+12135550100'],
		[' ', '']
	])('stores %j as %j', (input, expected) => {
		expect(phoneSchema.parse(input)).toBe(expected)
	})

	it.each(['123-4567', '010-1234', 'call me', '010-1234-5678;ext=1'])('rejects %j', input => {
		expect(phoneSchema.safeParse(input).error.issues).toMatchObject([
			{ params: { errorCode: 'phone-number-invalid' } }
		])
	})
})
