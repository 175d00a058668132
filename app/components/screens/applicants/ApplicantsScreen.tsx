import Users from 'lucide-react-native/icons/users'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { APPLICATION_STATUSES, type ApplicationStatus } from '@core/jobs/application'

import { RecruiterPostingCard } from '@/components/jobs/RecruiterPostingCard'
import { StatusChips } from '@/components/jobs/StatusChips'
import { PagedList, Screen, ScreenHeader } from '@/components/layout'
import { CardsSkeleton, EmptyState } from '@/components/ui'
import { useApplicantsQuery } from '@/hooks/jobs/useApplicationQueries'
import { useRecruiterPostingQuery } from '@/hooks/jobs/useRecruiterQueries'
import type { ScreenProps } from '@/navigation/route-table'

import { ApplicantRow } from './ApplicantRow'
import { PostingMenu } from './PostingMenu'
import { PostingNotice } from './PostingNotice'

export function ApplicantsScreen({ route }: ScreenProps<{ postingId: string }>): ReactElement {
	const { t } = useTranslation(['jobs', 'common'])
	const [status, setStatus] = useState<ApplicationStatus | null>(null)
	const applicantsQuery = useApplicantsQuery(route.params.postingId, status)
	const postingQuery = useRecruiterPostingQuery(route.params.postingId)
	const posting = postingQuery.data

	function getChipLabel(option: ApplicationStatus | null): string {
		if (option === null) return t('common:all')
		const count = posting?.applicantCounts[option]
		const label = t(`applicationStatus.${option}`)
		return count ? `${label} ${count}` : label
	}

	return (
		<Screen>
			<ScreenHeader
				title={t('applicants.title')}
				trailing={posting && <PostingMenu posting={posting} />}
			/>
			<PagedList
				query={{
					...applicantsQuery,
					error: applicantsQuery.error ?? postingQuery.error,
					refresh: () => Promise.all([applicantsQuery.refresh(), postingQuery.refetch()])
				}}
				keyExtractor={application => application.id}
				renderItem={application => <ApplicantRow application={application} />}
				header={
					<>
						{postingQuery.isPending && <CardsSkeleton count={1} />}
						{posting && <RecruiterPostingCard posting={posting} />}
						{posting && <PostingNotice posting={posting} />}
						<StatusChips
							statuses={[null, ...APPLICATION_STATUSES]}
							value={status}
							onChange={setStatus}
							getLabel={getChipLabel}
						/>
					</>
				}
				empty={
					status === null ? (
						<EmptyState
							icon={Users}
							title={t('applicants.emptyTitle')}
							message={t('applicants.emptyMessage')}
						/>
					) : (
						<EmptyState
							icon={Users}
							title={t('applicants.emptyStatusTitle')}
							action={{
								label: t('applicants.showAll'),
								onPress: () => setStatus(null)
							}}
						/>
					)
				}
			/>
		</Screen>
	)
}
