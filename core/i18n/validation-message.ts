import { z } from 'zod'

/** Looks up a key with its namespace prefix, such as `common:validation.required`. */
export type Translate = (key: string, values?: Record<string, unknown>) => string

type SizeIssue = z.core.$ZodIssueTooBig | z.core.$ZodIssueTooSmall

function isBlank(input: unknown): boolean {
	return (
		input === undefined ||
		input === null ||
		input === false ||
		(typeof input === 'string' && input.trim() === '')
	)
}

function getSizeKey(issue: SizeIssue): string {
	const isMaximum = issue.code === 'too_big'
	if (issue.origin === 'string') {
		if (isMaximum) return 'maxLength'
		return issue.minimum === 1 ? 'required' : 'minLength'
	}
	if (issue.origin === 'array') return isMaximum ? 'maxItems' : 'minItems'
	if (issue.inclusive === false) return isMaximum ? 'belowValue' : 'aboveValue'
	return isMaximum ? 'maxValue' : 'minValue'
}

/** Puts `issue` in the user's words. Parse with `reportInput: true`, or every type error reads as a missing value. */
function getValidationMessage(issue: z.core.$ZodIssue, translate: Translate): string {
	if (issue.code === 'custom') {
		const errorCode: unknown = issue.params?.errorCode
		return typeof errorCode === 'string'
			? translate(`errors:${errorCode}`, issue.params)
			: issue.message
	}
	if (issue.code === 'too_big' || issue.code === 'too_small') {
		const limit = issue.code === 'too_big' ? issue.maximum : issue.minimum
		return translate(`common:validation.${getSizeKey(issue)}`, { limit })
	}
	if (isBlank(issue.input)) return translate('common:validation.required')
	if (issue.code === 'invalid_format' && (issue.format === 'email' || issue.format === 'url')) {
		return translate(`common:validation.${issue.format}`)
	}
	return translate('common:validation.invalid')
}

/**
 * Wraps `schema` so that every issue carries a localized message, for a form resolver.
 * A Zod error map would not do: it yields to the technical messages that a schema declares for the API.
 */
export function localizeSchema<Output, Input>(
	schema: z.ZodType<Output, Input>,
	translate: Translate
): z.ZodType<Output, Input> {
	return z.custom<Input>().transform((input, context) => {
		const result = schema.safeParse(input, {
			reportInput: true,
			error: () => translate('common:validation.invalid')
		})
		if (result.success) return result.data
		for (const issue of result.error.issues) {
			context.addIssue({
				code: 'custom',
				path: issue.path,
				message: getValidationMessage(issue, translate)
			})
		}
		return z.NEVER
	})
}
