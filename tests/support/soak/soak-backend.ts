import type { Firestore } from 'firebase-admin/firestore'
import { once } from 'node:events'
import { type IncomingMessage, createServer } from 'node:http'
import { json as readJson } from 'node:stream/consumers'

import { OPERATIONS } from '@core/api/operations'
import { waitForDelay } from '@core/async/timers'
import { toMessage } from '@core/messaging/message'

import { handleMessageChange } from '@functions/messaging/handle-message-change'
import { OPERATION_HANDLERS } from '@functions/operation-handlers'
import { createDomainCallable } from '@functions/platform/callable'
import type { ServerContext } from '@functions/platform/context'

import { LOOPBACK_HOST, getPorts } from '@dev/ports'

import { registerCleanup } from '../cleanup'
import { createServerContext, createSharedServerContext } from '../server-context'

const TRIGGER_POLL_INTERVAL_MS = 2000
const MAX_TRANSACTION_ATTEMPT_COUNT = 12

export type SoakBackend = Awaited<ReturnType<typeof startSoakBackend>>

/** The soak's transactions contend for the emulator's locks, which time out. */
function raiseTransactionAttemptLimit(firestore: Firestore) {
	const runTransaction = firestore.runTransaction.bind(firestore)
	firestore.runTransaction = runAttempt =>
		runTransaction(runAttempt, { maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT })
}

function decodeToken({ headers: { authorization } }: IncomingMessage) {
	if (!authorization) return undefined
	const claims = JSON.parse(Buffer.from(authorization.split('.')[1], 'base64url').toString())
	return { ...claims, uid: claims.sub }
}

/** Resolves to the port of a server that speaks the callable protocol. */
async function serveOperations(context: ServerContext) {
	const callable = createDomainCallable(() => context, {
		contract: OPERATIONS,
		handlers: OPERATION_HANDLERS
	})
	const server = createServer(async (request, response) => {
		try {
			const { data } = await readJson(request)
			const result = await callable.run({
				data,
				rawRequest: request,
				auth: { token: decodeToken(request) }
			})
			response.end(JSON.stringify({ result: result ?? null }))
		} catch (error) {
			response.writeHead(error.httpErrorCode?.status ?? 500).end(JSON.stringify({ error }))
		}
	})
	await once(server.listen(0, LOOPBACK_HOST), 'listening')
	registerCleanup(() => server.close().closeAllConnections())
	return server.address().port
}

/** As in production, a failed trigger runs again. */
async function runDueTriggers(context: ServerContext, awaitedPaths: Set<string>) {
	if (awaitedPaths.size === 0) return
	const { firestore } = context
	const snapshots = await firestore.getAll(...[...awaitedPaths].map(path => firestore.doc(path)))
	for (const snapshot of snapshots.filter(({ exists }) => exists)) {
		await handleMessageChange(context, { type: 'created', message: toMessage(snapshot) }).then(
			() => awaitedPaths.delete(snapshot.ref.path),
			console.error
		)
	}
}

/**
 * Runs the functions in this process, on an empty Firestore project. The Functions emulator serves
 * only the shared project, where a soak's triggers would hold up every other test.
 */
export async function startSoakBackend() {
	const context = {
		...createServerContext(),
		auth: createSharedServerContext().auth,
		pushSender: { send: () => Promise.resolve() }
	}
	raiseTransactionAttemptLimit(context.firestore)
	const awaitedMessagePaths = new Set<string>()
	let isRunning = true

	async function pollMessages() {
		while (isRunning) {
			await runDueTriggers(context, awaitedMessagePaths)
			await waitForDelay(TRIGGER_POLL_INTERVAL_MS)
		}
	}

	const polling = pollMessages()
	registerCleanup(() => {
		isRunning = false
		return polling
	})
	return {
		context,
		projectId: context.projectId,
		ports: { ...getPorts(), functions: await serveOperations(context) },
		/** The message trigger runs for each of these once it is stored. */
		awaitedMessagePaths
	}
}
