import { createId } from '@core/id'

import { createCallable } from '@functions/platform/callable'
import { createSmtpMailer } from '@functions/platform/smtp-mailer'
import { requestCode } from '@functions/sign-in/request-code'

import { LOOPBACK_HOST, getPorts } from '@dev/ports'

import { registerCleanup } from './cleanup'
import { startLoopbackProxy } from './device/loopback-proxy'
import { createSharedServerContext } from './server-context'

// Other tests share the mail and media servers, so an outage affects only this test's requests.
// Each function returns the function that ends the outage.

function interceptRequests(
	isIntercepted: (url: URL) => boolean,
	handleRequest: (options: RequestInit) => Promise<Response>
) {
	const sendRequest = globalThis.fetch
	let isActive = true
	const spy = jest
		.spyOn(globalThis, 'fetch')
		.mockImplementation((url, options) =>
			isActive && isIntercepted(new URL(url))
				? handleRequest(options)
				: sendRequest(url, options)
		)
	registerCleanup(() => spy.mockRestore())
	return () => {
		isActive = false
	}
}

export function startMediaOutage() {
	return interceptRequests(
		({ port }) => Number(port) === getPorts().media,
		async () => new Response(null, { status: 503 })
	)
}

/** Runs `requestCode` in this process, against an SMTP port that closes every connection. */
export async function startSmtpOutage() {
	const proxy = await startLoopbackProxy(getPorts().smtp)
	proxy.refuseConnections()
	const mailer = createSmtpMailer({
		host: LOOPBACK_HOST,
		port: proxy.port,
		requireTLS: false,
		fromAddress: 'no-reply@wardroom.test'
	})
	const context = { ...createSharedServerContext(), mailer }
	const callable = createCallable(({ data }) => requestCode(context, data, createId()))

	return interceptRequests(
		({ pathname }) => pathname.endsWith('/requestCode'),
		({ body }) =>
			callable
				.run({ ...JSON.parse(body), rawRequest: {} })
				.catch(error => Response.json({ error }, { status: error.httpErrorCode.status }))
	)
}
