import type { Query } from 'firebase-admin/firestore'

import type { Page, PageRequest } from '@core/api/page'
import { containsPhrase, getBigrams, normalizeSearchText } from '@core/text/search'

import { readPage } from '../platform/documents'

const CANDIDATE_COUNT = 50
const LETTERS_BY_FREQUENCY = 'etaoinshrdlcumwfgypbvkjxqz'

/** Single characters are stored too, since one syllable such as `암` is a whole Korean word. */
export function getSearchTerms(...texts: string[]): string[] {
	return [...new Set(texts.flatMap(text => [...normalizeSearchText(text), ...getBigrams(text)]))]
}

function estimateRarity(term: string): number {
	return [...term]
		.map(character => LETTERS_BY_FREQUENCY.indexOf(character))
		.reduce((sum, rank) => sum + (rank === -1 ? LETTERS_BY_FREQUENCY.length : rank), 0)
}

/** Nearly every English text holds `th`, so the rarest bigram gives the fewest false candidates. */
function selectSearchTerm(phrase: string): string {
	const [rarestBigram] = getBigrams(phrase).sort(
		(first, second) => estimateRarity(second) - estimateRarity(first)
	)
	return rarestBigram ?? normalizeSearchText(phrase)
}

interface SearchRequest<Item> extends PageRequest {
	phrase: string
	getTexts(item: Item): string[]
}

/** Checks one bounded page of candidates, so a page can be empty and still have a next cursor. */
export async function readSearchPage<Item>(
	query: Query,
	{ phrase, getTexts, ...request }: SearchRequest<Item>
): Promise<Page<Item>> {
	const { items, nextCursor } = await readPage<Item>(
		query.where('searchTerms', 'array-contains', selectSearchTerm(phrase)),
		{ ...request, pageSize: CANDIDATE_COUNT }
	)
	return {
		items: items.filter(item => getTexts(item).some(text => containsPhrase(text, phrase))),
		nextCursor
	}
}
