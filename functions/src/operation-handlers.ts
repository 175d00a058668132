import type { OPERATIONS } from '@core/api/operations'

import { accountHandlers } from './account/account.handlers'
import { credentialsHandlers } from './credentials/credentials.handlers'
import { mediaHandlers } from './media/media.handlers'
import { messagingHandlers } from './messaging/messaging.handlers'
import type { DomainHandlers } from './platform/domain-request'

export const OPERATION_HANDLERS: DomainHandlers<typeof OPERATIONS> = {
	...accountHandlers,
	...credentialsHandlers,
	...mediaHandlers,
	...messagingHandlers
}
