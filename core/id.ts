import nacl from 'tweetnacl'
import { v4 as formatUuid } from 'uuid'
import { z } from 'zod'

/** A document id. The pattern keeps `/` and Firestore's reserved `__name__` forms out of paths. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/)

export function createId(): string {
	return formatUuid({ random: nacl.randomBytes(16) })
}
