import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView, Screen, ScreenHeader } from '@/components/layout'
import { FieldsSkeleton } from '@/components/ui'
import { useResumeQuery } from '@/hooks/jobs/useResume'

import { ResumeForm } from './ResumeForm'

export function ResumeEditorScreen(): ReactElement {
	const { t } = useTranslation('jobs')
	const query = useResumeQuery()

	return (
		<Screen>
			<ScreenHeader title={t('resume.title')} />
			<QueryView query={query} skeleton={<FieldsSkeleton />}>
				{({ content }) => <ResumeForm content={content} />}
			</QueryView>
		</Screen>
	)
}
