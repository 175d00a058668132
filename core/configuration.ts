import type { z } from 'zod'

/** Validates settings at start-up. The error names each variable that is missing or invalid. */
export function parseConfiguration<Schema extends z.ZodType>(
	schema: Schema,
	variables: unknown
): z.output<Schema> {
	const result = schema.safeParse(variables)
	if (result.success) return result.data

	const variableNames = new Set(result.error.issues.map(issue => issue.path.join('.')))
	throw new Error(`Missing or invalid configuration: ${[...variableNames].join(', ')}`)
}
