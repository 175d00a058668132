import { Agent } from 'node:http'
import NodeXMLHttpRequest from 'xhr2'

import { scheduleListenerRefresh } from '../device/listener-refresh'

// Firestore's React Native build uses XMLHttpRequest. Reused sockets delay its deliveries.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) })

globalThis.XMLHttpRequest = class extends NodeXMLHttpRequest {
	send(body: string) {
		scheduleListenerRefresh(body)
		// xhr2 warns about the empty body that Firestore passes with a GET request.
		super.send(body || null)
	}
}

// Firestore leaves a 45 s timer behind each channel that it closes, which would keep Jest running.
const timers: NodeJS.Timeout[] = []

globalThis.setTimeout = new Proxy(setTimeout, {
	apply(startTimer, _, parameters) {
		const timer = startTimer(...parameters)
		timers.push(timer)
		return timer
	}
})

afterAll(() => timers.forEach(timer => clearTimeout(timer)))
