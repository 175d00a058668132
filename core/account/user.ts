import type { CredentialSummary } from '../credentials/credential'
import type { Language } from '../i18n/define-strings'
import { getUserSearchTerms } from '../members/user-search'
import type { Specialty } from '../reference/specialties'

export const MEMBER_ROLES = ['doctor', 'student'] as const
export type MemberRole = (typeof MEMBER_ROLES)[number]
export type Role = MemberRole | 'staff'
export type Verification = 'none' | 'pending' | 'verified' | 'rejected'
export type AccountStatus = 'active' | 'suspended' | 'deleting'

/** `users/{id}`. Its owner reads it and only the server writes it. */
export interface User {
	id: string
	email: string
	/** The language of e-mail to this user. */
	language: Language
	/** Empty, like `role`, until registration. */
	name: string
	/** The result of `getUserSearchTerms`. Write it with every change of `name` or `email`. */
	searchTerms: string[]
	role: Role | null
	specialty: Specialty | null
	school: string | null
	verification: Verification
	rejectReason: string | null
	latestCredential: CredentialSummary | null
	termsAcceptance: { version: string; acceptedAt: number } | null
	accountStatus: AccountStatus
	isModerator: boolean
	isRecruiter: boolean
	/** The hospital for which a moderator granted recruiter rights. */
	recruiterHospitalName: string | null
	pointBalance: number
	/** The active device's base64 X25519 public key. */
	publicKey: string | null
	/** Counts registered devices; 0 before the first. */
	keyVersion: number
	keyRegisteredAt: number | null
	/** The `sessionNumber` claim of the latest sign-in. */
	lastSessionNumber: number
	/** Tokens with a lower `sessionNumber` are refused. */
	minSessionNumber: number
	/** The sign-in that last replaced the device. Refused tokens below it get `device-replaced`. */
	deviceSessionNumber: number
	createdAt: number
}

export function createUserRecord(
	identity: Pick<User, 'id' | 'email' | 'language' | 'createdAt'>
): User {
	return {
		...identity,
		name: '',
		searchTerms: getUserSearchTerms({ name: '', email: identity.email }),
		role: null,
		specialty: null,
		school: null,
		verification: 'none',
		rejectReason: null,
		latestCredential: null,
		termsAcceptance: null,
		accountStatus: 'active',
		isModerator: false,
		isRecruiter: false,
		recruiterHospitalName: null,
		pointBalance: 0,
		publicKey: null,
		keyVersion: 0,
		keyRegisteredAt: null,
		lastSessionNumber: 0,
		minSessionNumber: 0,
		deviceSessionNumber: 0
	}
}
