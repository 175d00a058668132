const HANGUL_NAME_PATTERN = /^[가-힣]+$/
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}'’-]*/gu

/** "Park Jiho" gives "PJ". A Hangul name gives its last two syllables, the given name: "박지호" gives "지호". */
export function getInitials(name: string): string {
	const words: string[] = name.normalize('NFC').match(WORD_PATTERN) ?? []
	const joinedName = words.join('')
	if (HANGUL_NAME_PATTERN.test(joinedName)) return joinedName.slice(-2)
	return words
		.slice(0, 2)
		.map(([firstCharacter]) => firstCharacter)
		.join('')
		.toUpperCase()
}
