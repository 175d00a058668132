import type { z } from 'zod'

import { countCharacters } from '../text/text'
import { ApiError } from './api-error'

function describeSize(path: string, input: unknown): string {
	if (typeof input === 'string') return `${path}.length is ${countCharacters(input)}`
	if (Array.isArray(input)) return `${path}.length is ${input.length}`
	// Zod also checks the `length` of any object, whose conversion to a string can throw.
	return typeof input === 'number' ? `${path} is ${input}` : `${path} has type=${typeof input}`
}

function describeIssue(issue: z.core.$ZodIssue): string {
	const path = issue.path.join('.') || 'input'
	if (issue.code === 'too_big')
		return `${describeSize(path, issue.input)}; the maximum is ${issue.maximum}`
	if (issue.code === 'too_small')
		return `${describeSize(path, issue.input)}; the minimum is ${issue.minimum}`
	return `${path}: ${issue.message}`
}

const MAX_DESCRIBED_ISSUE_COUNT = 5

/** Throws `invalid-input` with a message that names each invalid parameter. */
export function parseInput<Schema extends z.ZodType>(
	schema: Schema,
	input: unknown
): z.output<Schema> {
	const result = schema.safeParse(input, { reportInput: true })
	if (result.success) return result.data

	const descriptions = result.error.issues.slice(0, MAX_DESCRIBED_ISSUE_COUNT).map(describeIssue)
	throw new ApiError('invalid-input', descriptions.join('. '))
}
