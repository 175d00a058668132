import type { z } from 'zod'

import type { Access } from '../account/access'
import type { RateLimitName } from '../limits'

export interface OperationContract {
	access: Access
	input: z.ZodType
	/** Only its type is used: responses are not validated. */
	output: z.ZodType
	/** Calls with the same value of `input[idField]` are retries, and count once. */
	rateLimit?: { name: RateLimitName; idField: string }
	/**
	 * For a member's operation that writes nothing and needs only the caller's id. Its handler runs
	 * while the caller is authorised, which saves a round trip, and a refusal discards the result.
	 */
	isEagerRead?: true
}

/** Operations by name. A name is unique across all domains. */
export type DomainContract = Record<string, OperationContract>
