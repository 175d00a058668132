import { tmpdir } from 'node:os'
import path from 'node:path'

import { getPortOffset } from './ports'

/**
 * Holds one backend's logs, media and push records. It depends only on the port offset, so the
 * runner, the function workers and the tests all derive the same path.
 */
export function getRuntimeDirectory(): string {
	return path.join(tmpdir(), `wardroom-backend-${getPortOffset()}`)
}

export function getMediaDirectory(): string {
	return path.join(getRuntimeDirectory(), 'media')
}
