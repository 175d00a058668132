import type { User } from './user'

/**
 * Who may call an operation. Every level requires a current sign-in, and every level but
 * `signedIn` an account that is neither suspended nor being deleted.
 */
export type Access = 'signedIn' | 'active' | 'member' | 'recruiter' | 'moderator'

function isVerifiedAndActive(user: User): boolean {
	return user.accountStatus === 'active' && user.verification === 'verified'
}

export function isMember(user: User): boolean {
	return isVerifiedAndActive(user) && (user.role === 'doctor' || user.role === 'student')
}

export function hasRecruiterRights(user: User): boolean {
	return (
		isVerifiedAndActive(user) &&
		user.isRecruiter &&
		(user.role === 'doctor' || user.role === 'staff')
	)
}

/** Members accept the terms when they register. Staff are invited, and accept them afterwards. */
export function needsTermsAcceptance(user: User): boolean {
	return user.role === 'staff' && user.termsAcceptance === null
}

export function hasModeratorRights(user: User): boolean {
	return user.accountStatus === 'active' && user.isModerator
}

/** `firestore.rules` states the same conditions for direct reads and writes. */
export function hasAccess(access: Access, user: User, hasVerifiedClaim: boolean): boolean {
	switch (access) {
		case 'signedIn':
			return true
		case 'active':
			return user.accountStatus === 'active'
		case 'member':
			return hasVerifiedClaim && isMember(user)
		case 'recruiter':
			return hasVerifiedClaim && hasRecruiterRights(user) && !needsTermsAcceptance(user)
		case 'moderator':
			return hasModeratorRights(user)
	}
}
