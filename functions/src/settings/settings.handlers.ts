import type { settingsContract } from '@core/settings/settings.contract'

import type { DomainHandlers } from '../platform/domain-request'

export const settingsHandlers: DomainHandlers<typeof settingsContract> = {}
