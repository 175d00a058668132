import { createTransport } from 'nodemailer'

import { SECOND_MS } from '@core/time/durations'

import type { Mailer } from './context'

const IMPLICIT_TLS_PORT = 465
const SMTP_TIMEOUT_MS = 10 * SECOND_MS

export interface SmtpOptions {
	host: string
	port: number
	/** Refuses to send unless the connection is encrypted. Defaults to true. */
	requireTLS?: boolean
	auth?: { user: string; pass: string }
	fromAddress: string
}

export function createSmtpMailer({ fromAddress, ...connection }: SmtpOptions): Mailer {
	const transport = createTransport({
		requireTLS: true,
		...connection,
		secure: connection.port === IMPLICIT_TLS_PORT,
		connectionTimeout: SMTP_TIMEOUT_MS,
		greetingTimeout: SMTP_TIMEOUT_MS,
		socketTimeout: SMTP_TIMEOUT_MS
	})

	return {
		async sendMail(mail) {
			await transport.sendMail({ ...mail, from: { name: 'Wardroom', address: fromAddress } })
		}
	}
}
