import { collection, doc, query, where } from 'firebase/firestore'

import type { Cursor, Page } from '@core/api/page'
import type { Profile } from '@core/directory/profile'
import { toSearchTerm } from '@core/directory/profile-search'

import { fetchPage, fetchRecord } from '../firestore/documents'
import type { Session } from '../session/session'

/** Resolves to null for a member who has left the directory. */
export function fetchProfile({ firestore }: Session, userId: string): Promise<Profile | null> {
	return fetchRecord(doc(firestore, 'profiles', userId))
}

/** An empty `searchText` lists the whole directory by name. */
export function searchProfiles(
	{ firestore }: Session,
	searchText: string,
	cursor: Cursor | null
): Promise<Page<Profile>> {
	const term = toSearchTerm(searchText)
	const filters = term === '' ? [] : [where('searchTerms', 'array-contains', term)]
	return fetchPage(query(collection(firestore, 'profiles'), ...filters), {
		orderBy: { name: 'asc' },
		cursor
	})
}
