import type { messagingContract } from '@core/messaging/messaging.contract'

import type { DomainHandlers } from '../platform/domain-request'

export const messagingHandlers: DomainHandlers<typeof messagingContract> = {}
