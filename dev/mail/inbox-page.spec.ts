import { renderInboxPage } from './inbox-page'

describe('renderInboxPage', () => {
	it('shows markup in a message as text', () => {
		const text = '<script>alert(1)</script>'
		const message = {
			recipients: ['doctor@wardroom.test'],
			subject: text,
			text,
			code: null,
			receivedAt: 0
		}

		const html = renderInboxPage([message])

		expect(html).toContain('&lt;script&gt;')
		expect(html).not.toContain('<script>')
	})
})
