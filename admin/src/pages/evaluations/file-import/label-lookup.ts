import { normalizeSearchText } from '@core/text/search'

const BRACKETED_NOTE = /\([^()]*\)|\[[^[\]]*\]/g

function normalizeLabel(label: string): string {
	return normalizeSearchText(label)
		.replace(BRACKETED_NOTE, '')
		.replaceAll('&', 'and')
		.replace(/[^\p{L}\p{N}]/gu, '')
}

/** Returns a lookup that ignores case, spacing, punctuation and notes such as the unit in `Safety (0-5)`. */
export function createLabelLookup<Value>(
	values: readonly Value[],
	getLabels: (value: Value) => string[]
): (label: string) => Value | undefined {
	const valuesByLabel = new Map(
		values.flatMap(value =>
			getLabels(value).map(label => [normalizeLabel(label), value] as const)
		)
	)
	return label => valuesByLabel.get(normalizeLabel(label))
}
