import type { User } from '@core/account/user'
import type { Profile } from '@core/directory/profile'
import { getProfileSearchTerms } from '@core/directory/profile-search'

/** The fields that a member edits without review. */
export type ProfileDetails = Pick<Profile, 'affiliation' | 'biography' | 'photoPath'>

/** Selects what other members may see of `user`, who must be a student or a doctor with a device key. */
export function buildProfile(
	user: User,
	{ affiliation, biography, photoPath }: ProfileDetails
): Profile {
	const { id, name, role, specialty, school, publicKey, keyVersion } = user
	if (publicKey === null || role === null || role === 'staff') {
		throw new Error(
			`userId=${id} has role=${role} and keyVersion=${keyVersion}, and cannot have a profile`
		)
	}
	const searchTerms = getProfileSearchTerms({ name, specialty, school, affiliation })
	return {
		id,
		name,
		role,
		specialty,
		school,
		affiliation,
		biography,
		photoPath,
		publicKey,
		keyVersion,
		searchTerms
	}
}
