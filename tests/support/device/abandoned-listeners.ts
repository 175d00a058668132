import { LOOPBACK_HOST } from '@dev/ports'

import { registerCleanup } from '../cleanup'

const LISTEN_REQUEST_PATTERN = /^\w+ (\S+\/Listen\/channel\S+) (.*?)\r\n\r\n(.*)$/s
// A test may replace the global.
const sendRequest = globalThis.fetch

/** What a device has sent on one WebChannel listen stream. */
interface Channel {
	/** Null until a request carries the session id from the handshake. */
	url: URL | null
	targetIds: Set<number>
	messageCount: number
}

function createChannel(): Channel {
	return { url: null, targetIds: new Set(), messageCount: 0 }
}

/** Returns null for any other request, and until the body is complete. */
function parseListenRequest(requestText: string, port: number) {
	const [, path, headers, body] = LISTEN_REQUEST_PATTERN.exec(requestText) ?? []
	if (!path || body.length < Number(/content-length: (\d+)/i.exec(headers)?.[1] ?? 0)) return null
	return {
		url: new URL(path, `http://${LOOPBACK_HOST}:${port}`),
		form: new URLSearchParams(body)
	}
}

function recordMessages(channel: Channel, form: URLSearchParams) {
	const offset = Number(form.get('ofs'))
	// A retried request repeats messages that are already counted.
	for (; channel.messageCount < offset + Number(form.get('count')); channel.messageCount++) {
		const message = JSON.parse(form.get(`req${channel.messageCount - offset}___data__`) ?? '{}')
		if (message.addTarget) channel.targetIds.add(message.addTarget.targetId)
		else channel.targetIds.delete(message.removeTarget)
	}
}

async function removeTargets({ url, targetIds, messageCount }: Channel) {
	if (!url || targetIds.size === 0) return
	const database = url.searchParams.get('database')
	const form = new URLSearchParams({ count: targetIds.size, ofs: messageCount })
	for (const [index, removeTarget] of [...targetIds].entries())
		form.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }))
	targetIds.clear()

	const query = new URLSearchParams({ VER: 8, RID: 1, AID: 0, SID: url.searchParams.get('SID') })
	const response = await sendRequest(`${url.origin}${url.pathname}?${query}`, {
		method: 'POST',
		headers: { 'content-type': 'application/x-www-form-urlencoded' },
		body: form.toString()
	})
	await response.text()
}

/**
 * The Firestore emulator keeps the listeners of a closed or broken stream, and evaluates them at
 * every later commit of the project. The returned function inspects each request of one device,
 * and removes a stream's listeners when the device closes or replaces it.
 */
export function removeAbandonedListeners(firestorePort: number) {
	const channelsBySessionId = new Map<string, Channel>()
	let openingChannel = createChannel()

	function removeAllTargets() {
		return Promise.allSettled([...channelsBySessionId.values()].map(removeTargets))
	}

	registerCleanup(removeAllTargets)
	return async (requestText: string) => {
		const request = parseListenRequest(requestText, firestorePort)
		if (!request) return
		const { url, form } = request
		const sessionId = url.searchParams.get('SID')
		if (sessionId === null) {
			openingChannel = createChannel()
			return recordMessages(openingChannel, form)
		}

		if (!channelsBySessionId.has(sessionId)) {
			void removeAllTargets()
			channelsBySessionId.set(sessionId, { ...openingChannel, url })
		}
		const channel = channelsBySessionId.get(sessionId)
		recordMessages(channel, form)
		if (url.searchParams.get('TYPE') === 'terminate')
			await Promise.allSettled([removeTargets(channel)])
	}
}
