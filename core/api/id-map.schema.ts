import { z } from 'zod'

import { idSchema } from '../id'

/** Values by id. Zod's records have no size limit of their own. */
export function createIdMapSchema<Value extends z.ZodType>(
	valueSchema: Value,
	maxEntryCount: number
): z.ZodRecord<typeof idSchema, Value> {
	return z.record(idSchema, valueSchema).refine(map => Object.keys(map).length <= maxEntryCount, {
		error: `Expected at most ${maxEntryCount} entries`,
		// By default a refinement is skipped once an entry has failed.
		when: ({ value }) => typeof value === 'object' && value !== null
	})
}
