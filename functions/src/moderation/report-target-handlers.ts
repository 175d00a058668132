import type { ReportTargetType } from '@core/moderation/report'

import {
	clubReportTarget,
	commentReportTarget,
	postReportTarget
} from '../community/community-report-targets'
import { profileReportTarget } from '../directory/profile-report-target'
import { postingReportTarget } from '../jobs/posting-report-target'
import { messageReportTarget } from '../messaging/message-report-target'
import type { ReportTargetHandler } from './report-target'

export const REPORT_TARGET_HANDLERS: Record<ReportTargetType, ReportTargetHandler> = {
	message: messageReportTarget,
	profile: profileReportTarget,
	post: postReportTarget,
	comment: commentReportTarget,
	club: clubReportTarget,
	posting: postingReportTarget
}
