import { simpleParser } from 'mailparser'
import { once } from 'node:events'
import type { RequestListener } from 'node:http'
import type { Readable } from 'node:stream'
import { SMTPServer, type SMTPServerSession } from 'smtp-server'

import { LOOPBACK_HOST } from '../ports'
import { startHttpServer } from '../runner/http-server'
import type { Service } from '../runner/service-group'
import type { InboxMessage } from './inbox-message'
import { renderInboxPage } from './inbox-page'

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/
const SMTP_CLOSE_TIMEOUT_MS = 100

interface MailServerOptions {
	/** The address that the inbox binds. SMTP always binds loopback. */
	host: string
	smtpPort: number
	inboxPort: number
	onMessage?: (message: InboxMessage) => void
}

async function parseMessage(stream: Readable, session: SMTPServerSession): Promise<InboxMessage> {
	const { subject = '', text = '' } = await simpleParser(stream)
	return {
		recipients: session.envelope.rcptTo.map(({ address }) => address.toLowerCase()),
		subject,
		text,
		code: SIGN_IN_CODE_PATTERN.exec(text)?.[0] ?? null,
		receivedAt: Date.now()
	}
}

/** Serves `/` as HTML and `/messages` as JSON. Both accept `?recipient=`. */
function createInboxListener(messages: InboxMessage[]): RequestListener {
	return (request, response) => {
		const url = URL.parse(request.url ?? '', `http://${LOOPBACK_HOST}`)
		const recipient = url?.searchParams.get('recipient')?.toLowerCase()
		const matches = messages.filter(
			message => !recipient || message.recipients.includes(recipient)
		)
		if (url?.pathname === '/') {
			response.setHeader('Content-Type', 'text/html; charset=utf-8')
			response.end(renderInboxPage(matches))
		} else if (url?.pathname === '/messages') {
			response.setHeader('Content-Type', 'application/json')
			response.end(JSON.stringify(matches))
		} else {
			response.writeHead(404).end()
		}
	}
}

/** Accepts all mail over SMTP and keeps it in memory, newest first. */
export async function startMailServer(options: MailServerOptions): Promise<Service> {
	const messages: InboxMessage[] = []
	const smtpServer = new SMTPServer({
		disabledCommands: ['AUTH', 'STARTTLS'],
		disableReverseLookup: true,
		closeTimeout: SMTP_CLOSE_TIMEOUT_MS,
		onData(stream, session, callback): void {
			parseMessage(stream, session).then(message => {
				messages.unshift(message)
				options.onMessage?.(message)
				callback()
			}, callback)
		}
	})
	// A function worker that is reloaded mid-send resets its connection, which is emitted here.
	smtpServer.on('error', error => console.error(`SMTP server error: ${error.message}`))
	await once(smtpServer.listen(options.smtpPort, LOOPBACK_HOST), 'listening')
	const inbox = await startHttpServer(createInboxListener(messages), {
		host: options.host,
		port: options.inboxPort
	})

	return {
		async stop() {
			await inbox.stop()
			await new Promise<void>(resolve => smtpServer.close(resolve))
		}
	}
}
