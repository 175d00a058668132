/** Removes the differences that a search ignores: case, spacing and the width of ASCII characters. */
export function normalizeSearchText(text: string): string {
	return (
		text
			// NFKC on the whole text would turn typed initial consonants into conjoining jamo.
			.replace(/[\uFF01-\uFF5E]/g, character => character.normalize('NFKC'))
			.normalize('NFC')
			.toLowerCase()
			.replace(/\s+/g, '')
	)
}

/** Returns the distinct two-character substrings, which let `당직` find `야간당직표`. */
export function getBigrams(text: string): string[] {
	const characters = Array.from(normalizeSearchText(text))
	return [
		...new Set(characters.slice(1).map((character, index) => characters[index] + character))
	]
}

export function containsPhrase(text: string, phrase: string): boolean {
	return normalizeSearchText(text).includes(normalizeSearchText(phrase))
}
