import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Application } from '@core/jobs/application'

import { Notice } from '@/components/ui'

import { ResumeDocument } from './ResumeDocument'

export function SubmittedResume({ application }: { application: Application }): ReactElement {
	const { t } = useTranslation('jobs')
	const { applicantId, resumeSnapshot } = application
	if (!resumeSnapshot) return <Notice tone='neutral' message={t('applications.snapshotErased')} />
	return <ResumeDocument resume={resumeSnapshot} ownerId={applicantId} />
}
