import type { mediaContract } from '@core/media/media.contract'

import type { DomainHandlers } from '../platform/domain-request'

export const mediaHandlers: DomainHandlers<typeof mediaContract> = {}
