/** One contiguous block, so that checkouts whose offsets differ by 20 or more never collide. */
const BASE_PORTS = {
	firestore: 8080,
	metro: 8081,
	console: 8082,
	auth: 8083,
	functions: 8084,
	smtp: 8085,
	inbox: 8086,
	media: 8087,
	hub: 8088,
	logging: 8089,
	firestoreWebsocket: 8090,
	eventarc: 8091,
	tasks: 8092,
	feeds: 8093
}

export type Ports = typeof BASE_PORTS
export type PortName = keyof Ports

export const LOOPBACK_HOST = '127.0.0.1'

const MAX_PORT_OFFSET = 50_000

/** Node only: a client derives the offset from the port that served it. */
export function getPortOffset(): number {
	const value = process.env.WARDROOM_PORT_OFFSET ?? '0'
	const offset = Number(value)
	if (!Number.isInteger(offset) || offset < 0 || offset > MAX_PORT_OFFSET) {
		throw new Error(
			`WARDROOM_PORT_OFFSET is "${value}"; expected an integer from 0 to ${MAX_PORT_OFFSET}`
		)
	}
	return offset
}

export function getPorts(offset: number = getPortOffset()): Ports {
	const entries = Object.entries(BASE_PORTS).map(([name, port]) => [name, port + offset])
	return Object.fromEntries(entries) as Ports
}

export function getLoopbackUrl(portName: PortName): string {
	return `http://${LOOPBACK_HOST}:${getPorts()[portName]}`
}

/** Locates the backend from the URL that served a client, whose port is `portName` plus the offset. */
export function getBackendAddress(
	clientUrl: URL,
	portName: PortName
): { host: string; ports: Ports } {
	return {
		host: clientUrl.hostname,
		ports: getPorts(Number(clientUrl.port) - BASE_PORTS[portName])
	}
}
