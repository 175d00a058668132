import { z } from 'zod'

import { LIMITS } from '../limits'
import { countCharacters, normalizeLine, normalizeText } from './text'

interface LengthRange {
	/** Defaults to 1. Use 0 for an optional field, whose empty value is `''`. */
	min?: number
	max: number
}

function createNormalizedSchema(
	normalize: (text: string) => string,
	{ min = 1, max }: LengthRange
): z.ZodString {
	return z
		.string()
		.overwrite(normalize)
		.min(min)
		.check(({ value, issues }) => {
			if (countCharacters(value) > max) {
				issues.push({
					code: 'too_big',
					origin: 'string',
					maximum: max,
					inclusive: true,
					input: value,
					continue: true
				})
			}
		})
}

/** Text that keeps its line breaks. */
export function createTextSchema(range: LengthRange): z.ZodString {
	return createNormalizedSchema(normalizeText, range)
}

/** Text on one line: each run of white space becomes one space. */
export function createLineSchema(range: LengthRange): z.ZodString {
	return createNormalizedSchema(normalizeLine, range)
}

export const emailSchema = z
	.string()
	.overwrite(email => normalizeText(email).normalize('NFKC').toLowerCase())
	.min(1)
	.max(LIMITS.emailLength)
	.pipe(z.email())

export const httpUrlSchema = z
	.string()
	.trim()
	.max(LIMITS.urlLength)
	.pipe(z.url({ protocol: /^https?$/ }))

export const reasonSchema = createTextSchema({ max: LIMITS.reasonLength })

export const reasonFormSchema = z.object({ reason: reasonSchema })
