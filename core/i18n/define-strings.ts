export const LANGUAGES = ['en', 'ko'] as const
export type Language = (typeof LANGUAGES)[number]

/** Each in its own language, so that a user can find theirs from either. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ko: '한국어' }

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
