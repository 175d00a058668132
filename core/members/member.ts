import type { User } from '../account/user'
import type { AuditEntryView } from './audit-log'

export const MEMBER_FILTERS = ['all', 'moderators', 'recruiters', 'suspended'] as const
export type MemberFilter = (typeof MEMBER_FILTERS)[number]

/** The operations that change an account. */
export const MEMBER_ACTIONS = [
	'changeMemberEmail',
	'adjustMemberPoints',
	'grantRecruiterRights',
	'revokeRecruiterRights',
	'grantModeratorRights',
	'revokeModeratorRights',
	'revokeVerification',
	'suspendMember',
	'restoreMember'
] as const
export type MemberAction = (typeof MEMBER_ACTIONS)[number]

export type UserIdentity = Pick<User, 'id' | 'name' | 'email'>

/** Any account as a moderator sees it, including applicants and staff. */
export type MemberSummary = UserIdentity &
	Pick<User, 'verification' | 'accountStatus' | 'isModerator' | 'isRecruiter'>

/** It holds no ban, report, ledger or activity time: each could identify an anonymous author. */
export interface MemberDetail
	extends
		MemberSummary,
		Pick<
			User,
			| 'role'
			| 'specialty'
			| 'school'
			| 'latestCredential'
			| 'recruiterHospitalName'
			| 'pointBalance'
			| 'createdAt'
		> {
	availableActions: MemberAction[]
	/** The latest moderator actions on this account, newest first. */
	history: AuditEntryView[]
}

export function toUserIdentity({ id, name, email }: User): UserIdentity {
	return { id, name, email }
}

/** An account has no name until it registers. */
export function getDisplayName({ name, email }: Pick<User, 'name' | 'email'>): string {
	return name || email
}
