import FilePen from 'lucide-react-native/icons/file-pen'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { buildResumeSnapshot, isOwnHospital } from '@core/jobs/resume'

import { ResumeDocument } from '@/components/jobs/ResumeDocument'
import { QueryView, Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { IconButton, Notice } from '@/components/ui'
import { useJobPostingQuery } from '@/hooks/jobs/usePostingQueries'
import { useResumeQuery } from '@/hooks/jobs/useResume'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useToday } from '@/hooks/useToday'
import type { ScreenProps } from '@/navigation/route-table'
import type { OwnResume } from '@/services/jobs/resume.service'

import { ConsentFooter } from './ConsentFooter'

function OwnHospitalWarning({
	hospitalName,
	resume: { affiliation, content }
}: {
	hospitalName: string
	resume: OwnResume
}): ReactElement | null {
	const { t } = useTranslation('jobs')
	const today = useToday()
	if (!isOwnHospital(hospitalName, { affiliation, entries: content.entries }, today)) return null

	return (
		<Notice
			icon={TriangleAlert}
			tone='warning'
			title={t('preview.ownHospitalTitle')}
			message={t('preview.ownHospitalMessage', { hospitalName })}
		/>
	)
}

/** Opens from Job detail, whose posting is therefore already cached. */
export function ResumePreviewScreen({ route }: ScreenProps<{ postingId: string }>): ReactElement {
	const { t } = useTranslation('jobs')
	const navigation = useAppNavigation()
	const user = useCurrentUser()
	const posting = useJobPostingQuery(route.params.postingId).data
	const resumeQuery = useResumeQuery()

	function openEditor(): void {
		navigation.navigate('ResumeEditor')
	}

	return (
		<Screen>
			<ScreenHeader
				title={t('preview.title')}
				subtitle={posting?.title}
				trailing={
					<IconButton
						icon={FilePen}
						accessibilityLabel={t('preview.edit')}
						onPress={openEditor}
					/>
				}
			/>
			<QueryView query={posting === null ? { ...resumeQuery, data: null } : resumeQuery}>
				{resume => (
					<>
						<ScrollBody>
							{posting && (
								<OwnHospitalWarning
									hospitalName={posting.hospitalName}
									resume={resume}
								/>
							)}
							{!resume.isStored && (
								<Notice
									message={t('preview.starter')}
									action={{ label: t('preview.complete'), onPress: openEditor }}
								/>
							)}
							<ResumeDocument
								resume={buildResumeSnapshot(user, resume.content)}
								ownerId={user.id}
							/>
						</ScrollBody>
						{posting && <ConsentFooter posting={posting} resume={resume} />}
					</>
				)}
			</QueryView>
		</Screen>
	)
}
