import { isDeepStrictEqual } from 'node:util'

/** Whether writing `fields` would leave `record` unchanged. */
export function hasFieldValues<Stored extends object>(
	record: Stored,
	fields: Partial<NoInfer<Stored>>
): boolean {
	return isDeepStrictEqual(record, { ...record, ...fields })
}
