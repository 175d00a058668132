// Control characters other than tab and line feed, lone surrogates, zero-width spaces, the
// byte order mark, and the bidirectional overrides that can disguise a name.
const INVISIBLE_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}\u200B\u202A-\u202E\u2066-\u2069\uFEFF]/gu
const SURROGATE_PAIRS = /[\u{10000}-\u{10FFFF}]/gu

export function normalizeText(text: string): string {
	return text.replace(/\r\n?/g, '\n').replace(INVISIBLE_CHARACTERS, '').normalize('NFC').trim()
}

export function normalizeLine(text: string): string {
	return normalizeText(text).replace(/\s+/g, ' ')
}

/** Counts code points after NFC, so a Hangul syllable is one character however it was typed. */
export function countCharacters(text: string): number {
	return text.normalize('NFC').replace(SURROGATE_PAIRS, '_').length
}

export function truncateText(text: string, maxLength: number): string {
	const characters = Array.from(text)
	return characters.length <= maxLength ? text : `${characters.slice(0, maxLength - 1).join('')}…`
}

/** Returns the comparison key of a hospital name: case, width, spaces and punctuation are ignored. */
export function normalizeHospitalName(name: string): string {
	return name
		.normalize('NFKC')
		.toLowerCase()
		.replace(/[^\p{L}\p{N}]/gu, '')
}

/** A name without a letter or a digit matches only itself. */
export function isSameHospital(firstName: string, secondName: string): boolean {
	const firstKey = normalizeHospitalName(firstName)
	return firstKey === ''
		? firstName === secondName
		: firstKey === normalizeHospitalName(secondName)
}
