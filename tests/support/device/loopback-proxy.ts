import { once } from 'node:events'
import { type AddressInfo, type Socket, connect, createServer } from 'node:net'
import { setTimeout as waitForDelay } from 'node:timers/promises'

import { LOOPBACK_HOST } from '@dev/ports'

import { registerCleanup } from '../cleanup'
import { waitUntil } from '../wait-until'

const ACCEPT_DELAY_MS = 10
const IDLE_TIMEOUT_MS = 500

export interface LoopbackProxy {
	port: number
	/** Closes the open connections once. New ones succeed. */
	dropConnections(): void
	/** Discards the next request that matches `requestPattern`, and leaves its connection open. */
	stallNextRequest(requestPattern: RegExp): void
	/** Closes the open connections and every new one. */
	refuseConnections(): void
	/**
	 * Forwards requests, and closes a connection in place of delivering its response. It starts with
	 * the first request that matches `requestPattern`, so that a handshake before it can finish.
	 */
	loseResponses(requestPattern?: RegExp): void
	/** Ends `refuseConnections` and `loseResponses`. */
	restoreConnections(): void
	/** Resolves when the requests in flight have finished, or after `IDLE_TIMEOUT_MS`. */
	waitForIdle(): Promise<void>
}

/**
 * A TCP proxy between one device and the emulator on `targetPort`. Before each chunk is forwarded,
 * `inspectRequest` gets what its connection has sent so far.
 */
export async function startLoopbackProxy(
	targetPort: number,
	inspectRequest?: (requestText: string) => Promise<void>
): Promise<LoopbackProxy> {
	const clientSockets = new Set<Socket>()
	let isRefusing = false
	let isLosingResponses = false
	let lossPattern: RegExp | null = null
	let stallPattern: RegExp | null = null

	function forwardConnection(client: Socket) {
		const target = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true })
		let requestText = ''
		let forwarding = Promise.resolve()
		clientSockets.add(client)

		client.on('data', chunk => {
			if (stallPattern?.test(chunk.toString())) {
				stallPattern = null
				return
			}
			if (lossPattern?.test(chunk.toString())) isLosingResponses = true
			forwarding = forwarding.then(async () => {
				requestText += chunk
				await inspectRequest?.(requestText)
				target.write(chunk)
			})
		})
		client.on('error', () => client.destroy())
		client.on('close', () => {
			clientSockets.delete(client)
			void forwarding.then(() => target.destroySoon())
		})
		target.on('data', chunk =>
			isLosingResponses ? client.resetAndDestroy() : client.write(chunk)
		)
		target.on('error', () => client.destroy())
		target.on('close', () => client.end())
	}

	function dropConnections() {
		for (const socket of clientSockets) socket.resetAndDestroy()
	}

	const server = createServer({ noDelay: true }, client =>
		isRefusing ? client.resetAndDestroy() : forwardConnection(client)
	)
	await once(server.listen(0, LOOPBACK_HOST), 'listening')
	registerCleanup(() => {
		server.close()
		dropConnections()
	})

	return {
		port: (server.address() as AddressInfo).port,
		dropConnections,
		stallNextRequest(requestPattern) {
			stallPattern = requestPattern
		},
		refuseConnections() {
			isRefusing = true
			dropConnections()
		},
		loseResponses(requestPattern = /./) {
			lossPattern = requestPattern
		},
		restoreConnections() {
			isRefusing = false
			isLosingResponses = false
			lossPattern = null
		},
		async waitForIdle() {
			const deadline = Date.now() + IDLE_TIMEOUT_MS
			await waitForDelay(ACCEPT_DELAY_MS)
			await waitUntil(() => clientSockets.size === 0 || Date.now() >= deadline)
		}
	}
}
