import { createLineSchema, createTextSchema, emailSchema, httpUrlSchema } from './text.schema'

describe('createTextSchema', () => {
	const schema = createTextSchema({ max: 3 })

	it('measures the text after normalising it', () => {
		expect(schema.parse(` ${'당직🩺'.normalize('NFD')} `)).toBe('당직🩺')
	})

	it('refuses one character over the maximum', () => {
		expect(schema.safeParse('야간당직').error?.issues).toMatchObject([
			{ code: 'too_big', maximum: 3 }
		])
	})

	it('refuses text with no visible character', () => {
		expect(schema.safeParse(' \u200B\n').error?.issues).toMatchObject([{ code: 'too_small' }])
	})
})

describe('createLineSchema', () => {
	it('accepts blank text as empty when min is 0', () => {
		expect(createLineSchema({ min: 0, max: 3 }).parse(' ')).toBe('')
	})
})

describe('emailSchema', () => {
	it.each([' Kim@Example.COM ', 'ｋｉｍ＠example.com', 'kim@example.com\u200B\n'])(
		'reads %j as kim@example.com',
		email => {
			expect(emailSchema.parse(email)).toBe('kim@example.com')
		}
	)

	it.each([
		'',
		'kim',
		'kim@example',
		'kim@example.com, lee@example.com',
		'kim@example.com\nBcc: lee@example.com'
	])('refuses %j', email => {
		expect(emailSchema.safeParse(email).success).toBe(false)
	})
})

describe('httpUrlSchema', () => {
	it('accepts an HTTPS link pasted with spaces around it', () => {
		expect(httpUrlSchema.parse(' https://example.com/a?b=1 ')).toBe('https://example.com/a?b=1')
	})

	it.each([
		'javascript:alert(1)',
		' JavaScript:alert(1)',
		'data:text/html,a',
		'file:///a',
		'example.com'
	])('refuses %j', url => {
		expect(httpUrlSchema.safeParse(url).success).toBe(false)
	})
})
