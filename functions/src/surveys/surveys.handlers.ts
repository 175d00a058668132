import type { surveysContract } from '@core/surveys/surveys.contract'

import type { DomainHandlers } from '../platform/domain-request'

export const surveysHandlers: DomainHandlers<typeof surveysContract> = {}
