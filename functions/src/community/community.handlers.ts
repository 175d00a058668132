import type { communityContract } from '@core/community/community.contract'

import type { DomainHandlers } from '../platform/domain-request'

export const communityHandlers: DomainHandlers<typeof communityContract> = {}
