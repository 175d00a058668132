export const LANGUAGES = ['en', 'ko'] as const
export type Language = (typeof LANGUAGES)[number]

interface StringTree {
	[key: string]: string | StringTree
}

/** Declares one namespace. A key that either language lacks fails type checking. */
export function defineStrings<Strings extends StringTree>(strings: {
	en: Strings
	ko: NoInfer<Strings>
}): Record<Language, Strings> {
	return strings
}
