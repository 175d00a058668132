import type { ApplicationKey } from '@core/jobs/application'

import { ApplicantReviewScreen } from '@/components/screens/applicant-review/ApplicantReviewScreen'
import { ApplicantsScreen } from '@/components/screens/applicants/ApplicantsScreen'
import { JobDetailScreen } from '@/components/screens/job-detail/JobDetailScreen'
import { MyApplicationsScreen } from '@/components/screens/my-applications/MyApplicationsScreen'
import { OwnApplicationScreen } from '@/components/screens/my-applications/OwnApplicationScreen'
import { NewPostingScreen } from '@/components/screens/posting-editor/NewPostingScreen'
import {
	type PostingEditorParams,
	PostingEditorScreen
} from '@/components/screens/posting-editor/PostingEditorScreen'
import { RecruiterDashboardScreen } from '@/components/screens/recruiter-dashboard/RecruiterDashboardScreen'
import { RecruiterRequestQueueScreen } from '@/components/screens/recruiter-request-queue/RecruiterRequestQueueScreen'
import { RecruiterRequestScreen } from '@/components/screens/recruiter-request/RecruiterRequestScreen'
import { ResumeEditorScreen } from '@/components/screens/resume-editor/ResumeEditorScreen'
import { ResumePreviewScreen } from '@/components/screens/resume-preview/ResumePreviewScreen'

import type { RouteTable } from '../route-table'

export type JobsRouteParams = {
	JobDetail: { postingId: string }
	ResumePreview: { postingId: string }
	ResumeEditor: undefined
	MyApplications: undefined
	OwnApplication: { postingId: string }
	RecruiterRequest: undefined
	RecruiterRequestQueue: undefined
	RecruiterDashboard: undefined
	NewPosting: undefined
	PostingEditor: PostingEditorParams
	Applicants: { postingId: string }
	ApplicantReview: ApplicationKey
}

export const jobsRoutes: RouteTable<JobsRouteParams> = {
	JobDetail: { component: JobDetailScreen, audiences: ['member'] },
	ResumePreview: { component: ResumePreviewScreen, audiences: ['member'] },
	ResumeEditor: { component: ResumeEditorScreen, audiences: ['member'] },
	MyApplications: { component: MyApplicationsScreen, audiences: ['member'] },
	OwnApplication: { component: OwnApplicationScreen, audiences: ['member'] },
	RecruiterRequest: { component: RecruiterRequestScreen, audiences: ['member'] },
	RecruiterRequestQueue: { component: RecruiterRequestQueueScreen, audiences: ['moderator'] },
	RecruiterDashboard: { component: RecruiterDashboardScreen, audiences: ['recruiter'] },
	NewPosting: { component: NewPostingScreen, audiences: ['recruiter'] },
	PostingEditor: { component: PostingEditorScreen, audiences: ['recruiter'] },
	Applicants: { component: ApplicantsScreen, audiences: ['recruiter'] },
	ApplicantReview: { component: ApplicantReviewScreen, audiences: ['recruiter'] }
}
