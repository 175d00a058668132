import type { deletionContract } from '@core/deletion/deletion.contract'

import type { DomainHandlers } from '../platform/domain-request'

export const deletionHandlers: DomainHandlers<typeof deletionContract> = {}
