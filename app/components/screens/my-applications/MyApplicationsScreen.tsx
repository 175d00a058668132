import FilePen from 'lucide-react-native/icons/file-pen'
import FileText from 'lucide-react-native/icons/file-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ResumeSnapshot } from '@core/jobs/resume'

import { PostingsSkeleton } from '@/components/jobs/PostingsSkeleton'
import { ResumeSheet } from '@/components/jobs/ResumeSheet'
import { PagedList, Screen, ScreenHeader } from '@/components/layout'
import { EmptyState, IconButton } from '@/components/ui'
import { useOwnApplicationsQuery } from '@/hooks/jobs/useApplicationQueries'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useSheetSubject } from '@/hooks/useSheetSubject'

import { ApplicationCard } from './ApplicationCard'

export function MyApplicationsScreen(): ReactElement {
	const { t } = useTranslation('jobs')
	const navigation = useAppNavigation()
	const query = useOwnApplicationsQuery()
	const { subject, openSheet, sheetProps } = useSheetSubject<ResumeSnapshot | null>()

	return (
		<Screen>
			<ScreenHeader
				title={t('applications.title')}
				trailing={
					<IconButton
						icon={FilePen}
						accessibilityLabel={t('preview.edit')}
						onPress={() => navigation.navigate('ResumeEditor')}
					/>
				}
			/>
			<PagedList
				query={query}
				keyExtractor={application => application.id}
				renderItem={application => (
					<ApplicationCard
						application={application}
						onViewResume={() => openSheet(application.resumeSnapshot)}
					/>
				)}
				skeleton={<PostingsSkeleton />}
				empty={
					<EmptyState
						icon={FileText}
						title={t('applications.emptyTitle')}
						message={t('applications.emptyMessage')}
						action={{
							label: t('applications.browse'),
							onPress: () => navigation.popTo('Home', { screen: 'Jobs' })
						}}
					/>
				}
			/>
			<ResumeSheet
				{...sheetProps}
				title={t('applications.snapshotTitle')}
				subtitle={t('applications.snapshotNotice')}
				resume={subject}
			/>
		</Screen>
	)
}
