import type { ReportTargetHandler } from '../moderation/report-target'

export const postingReportTarget = {} as ReportTargetHandler
