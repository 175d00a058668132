import { hasRecruiterRights } from '@core/account/access'
import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'
import { MEMBER_ACTIONS, type MemberAction } from '@core/members/member'

function hasApprovedCredential({ verification, role }: User): boolean {
	return verification === 'verified' && role !== 'staff'
}

const PRECONDITIONS: Record<MemberAction, (user: User) => boolean> = {
	changeMemberEmail: user => user.accountStatus !== 'deleting',
	adjustMemberPoints: user => user.accountStatus !== 'deleting' && user.latestCredential !== null,
	grantRecruiterRights: user =>
		!user.isRecruiter && hasRecruiterRights({ ...user, isRecruiter: true }),
	revokeRecruiterRights: user => user.accountStatus !== 'deleting' && user.isRecruiter,
	grantModeratorRights: user => user.accountStatus === 'active' && !user.isModerator,
	revokeModeratorRights: user => user.isModerator,
	revokeVerification: user => user.accountStatus !== 'deleting' && hasApprovedCredential(user),
	suspendMember: user => user.accountStatus === 'active',
	restoreMember: user => user.accountStatus === 'suspended'
}

export function getAvailableActions(user: User): MemberAction[] {
	return MEMBER_ACTIONS.filter(action => PRECONDITIONS[action](user))
}

export function assertActionAvailable(action: MemberAction, user: User): void {
	if (PRECONDITIONS[action](user)) return
	throw new ApiError(
		'conflict',
		`${action} does not apply to userId=${user.id} with role=${user.role}, verification=${user.verification}, accountStatus=${user.accountStatus}`
	)
}
