import { getProfileSearchTerms } from '../directory/profile-search'

/** Matches a name as the directory does, and an address as it does an affiliation: by prefix. */
export function getUserSearchTerms({ name, email }: { name: string; email: string }): string[] {
	return getProfileSearchTerms({ name, affiliation: email, specialty: null, school: null })
}
