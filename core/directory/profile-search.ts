import { getChoseong } from 'es-hangul'

import { getSchoolName } from '../reference/medical-schools'
import { getSpecialtySearchNames } from '../reference/specialties'
import { normalizeSearchText } from '../text/search'
import type { Profile } from './profile'

const MAX_TERM_LENGTH = 24

/** Returns the stored term that `query` matches. */
export function toSearchTerm(query: string): string {
	return Array.from(normalizeSearchText(query).replace(/-/g, ''))
		.slice(0, MAX_TERM_LENGTH)
		.join('')
}

function getPrefixes(phrase: string): string[] {
	const characters = Array.from(toSearchTerm(phrase))
	return characters.map((_, index) => characters.slice(0, index + 1).join(''))
}

/** `Hanbit University Hospital` is also found from `University` and from `Hospital`. */
function getWordSuffixes(phrase: string): string[] {
	const words = phrase.split(' ')
	return words.map((_, index) => words.slice(index).join(' '))
}

function getNameForms(name: string): string[] {
	if (!/^[가-힣 ]+$/.test(name)) return [name]

	// A Korean name is written without a space after its one-syllable family name.
	const givenName = name.slice(1)
	return [name, givenName, getChoseong(name), getChoseong(givenName)]
}

export function getProfileSearchTerms({
	name,
	specialty,
	school,
	affiliation
}: Pick<Profile, 'name' | 'specialty' | 'school' | 'affiliation'>): string[] {
	const phrases = [
		...getNameForms(name),
		...(specialty ? getSpecialtySearchNames(specialty) : []),
		...(school ? [school, getSchoolName(school, 'en')] : []),
		affiliation
	]
	return [...new Set(phrases.flatMap(getWordSuffixes).flatMap(getPrefixes))]
}
