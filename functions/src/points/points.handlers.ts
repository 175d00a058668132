import type { pointsContract } from '@core/points/points.contract'

import type { DomainHandlers } from '../platform/domain-request'

export const pointsHandlers: DomainHandlers<typeof pointsContract> = {}
