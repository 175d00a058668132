import { networkInterfaces } from 'node:os'

import { LOOPBACK_HOST } from './ports'

const WILDCARD_HOST = '0.0.0.0'

/** The address that clients connect to. Function workers inherit it through the environment. */
export function getPublicHost(): string {
	return process.env.WARDROOM_HOST ?? LOOPBACK_HOST
}

export function getBindHost(): string {
	return getPublicHost() === LOOPBACK_HOST ? LOOPBACK_HOST : WILDCARD_HOST
}

export function findLanHost(): string {
	const lanAddress = Object.values(networkInterfaces())
		.flat()
		.find(address => address?.family === 'IPv4' && !address.internal)
	if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address')
	return lanAddress.address
}
