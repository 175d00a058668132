import type { ReportTargetHandler } from '../moderation/report-target'

export const postReportTarget = {} as ReportTargetHandler
export const commentReportTarget = {} as ReportTargetHandler
export const clubReportTarget = {} as ReportTargetHandler
