import { createHmac } from 'node:crypto'

import type { ServerContext } from './context'

/** Returns a hexadecimal HMAC-SHA-256, which a reader of the database cannot reverse by guessing. */
export function computeKeyedHash({ hashSecret }: ServerContext, ...parts: string[]): string {
	return createHmac('sha256', hashSecret).update(JSON.stringify(parts)).digest('hex')
}
