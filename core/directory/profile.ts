import type { MemberRole } from '../account/user'
import type { Specialty } from '../reference/specialties'

/** `profiles/{id}`: what other members see. It exists only while its owner is in the directory. */
export interface Profile {
	id: string
	name: string
	role: MemberRole
	specialty: Specialty | null
	school: string | null
	/** Self-reported, and empty when not given. */
	affiliation: string
	biography: string
	photoPath: string | null
	publicKey: string
	keyVersion: number
	/** The result of `getProfileSearchTerms`. */
	searchTerms: string[]
}

/** `profiles/{id}/publicKeys/{keyVersion}`. It outlives the account, so that history still decrypts. */
export interface PublicKeyRecord {
	publicKey: string
	createdAt: number
}
