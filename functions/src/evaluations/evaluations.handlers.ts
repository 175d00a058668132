import type { evaluationsContract } from '@core/evaluations/evaluations.contract'

import type { DomainHandlers } from '../platform/domain-request'

export const evaluationsHandlers: DomainHandlers<typeof evaluationsContract> = {}
