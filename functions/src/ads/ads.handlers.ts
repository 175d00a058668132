import type { adsContract } from '@core/ads/ads.contract'

import type { DomainHandlers } from '../platform/domain-request'

export const adsHandlers: DomainHandlers<typeof adsContract> = {}
