import type { jobsContract } from '@core/jobs/jobs.contract'

import type { DomainHandlers } from '../platform/domain-request'

export const jobsHandlers: DomainHandlers<typeof jobsContract> = {}
