import type { membersContract } from '@core/members/members.contract'

import type { DomainHandlers } from '../platform/domain-request'

export const membersHandlers: DomainHandlers<typeof membersContract> = {
	getCurrentModerator: async ({ caller: { id, name, email } }) => ({ id, name, email })
}
