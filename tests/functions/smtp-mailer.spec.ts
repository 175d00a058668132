import { createId } from '@core/id'

import { createSmtpMailer } from '@functions/platform/smtp-mailer'

import { listInboxMessages } from '@dev/mail/inbox-client'
import { LOOPBACK_HOST, getPorts } from '@dev/ports'

it('sends nothing to a server without TLS', async () => {
	const mailer = createSmtpMailer({
		host: LOOPBACK_HOST,
		port: getPorts().smtp,
		fromAddress: 'no-reply@wardroom.test'
	})
	const mail = { to: `${createId()}@wardroom.test`, subject: 'Your code', text: '123456' }

	await expect(mailer.sendMail(mail)).rejects.toMatchObject({ code: 'ETLS' })

	expect(await listInboxMessages(mail.to)).toEqual([])
})
