import { toUserIdentity } from '@core/members/member'
import type { membersContract } from '@core/members/members.contract'

import type { DomainHandlers } from '../platform/domain-request'
import { adjustMemberPoints } from './adjust-member-points'
import { listAuditEntries } from './audit-entries'
import { changeMemberEmail } from './change-member-email'
import { getMemberDetail, searchMembers } from './member-queries'
import {
	grantModeratorRights,
	grantRecruiterRights,
	revokeModeratorRights,
	revokeRecruiterRights
} from './member-rights'
import { revokeVerification } from './revoke-verification'
import { restoreMember, suspendMember } from './suspension'

export const membersHandlers: DomainHandlers<typeof membersContract> = {
	getCurrentModerator: async ({ caller }) => toUserIdentity(caller),
	searchMembers,
	getMemberDetail,
	suspendMember,
	restoreMember,
	revokeVerification,
	changeMemberEmail,
	grantRecruiterRights,
	revokeRecruiterRights,
	grantModeratorRights,
	revokeModeratorRights,
	adjustMemberPoints,
	listAuditEntries
}
