import { once } from 'node:events'
import { type RequestListener, createServer } from 'node:http'

import type { Service } from './service-group'

export async function startHttpServer(
	listener: RequestListener,
	address: { host: string; port: number }
): Promise<Service> {
	const server = createServer(listener).listen(address)
	await once(server, 'listening')
	return {
		async stop() {
			server.close()
			server.closeAllConnections()
			await once(server, 'close')
		}
	}
}
