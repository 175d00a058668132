import type { settingsContract } from '@core/settings/settings.contract'

import type { DomainHandlers } from '../platform/domain-request'
import { updateProfile } from './update-profile'

export const settingsHandlers: DomainHandlers<typeof settingsContract> = { updateProfile }
