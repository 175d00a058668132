import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { POSTING_STATUSES, type PostingStatus, type RecruiterPosting } from '@core/jobs/posting'

import { PostingsSkeleton } from '@/components/jobs/PostingsSkeleton'
import { RecruiterPostingCard } from '@/components/jobs/RecruiterPostingCard'
import { StatusChips } from '@/components/jobs/StatusChips'
import { PagedList } from '@/components/layout'
import { EmptyState } from '@/components/ui'
import { useRecruiterPostingsQuery } from '@/hooks/jobs/useRecruiterQueries'
import { useAppNavigation } from '@/hooks/useAppNavigation'

export function RecruiterPostingList(): ReactElement {
	const { t } = useTranslation(['jobs', 'common'])
	const navigation = useAppNavigation()
	const [status, setStatus] = useState<PostingStatus | null>(null)
	const query = useRecruiterPostingsQuery(status)

	function openPosting(posting: RecruiterPosting): void {
		navigation.navigate(posting.status === 'draft' ? 'PostingEditor' : 'Applicants', {
			postingId: posting.id
		})
	}

	return (
		<PagedList
			query={query}
			keyExtractor={posting => posting.id}
			renderItem={posting => (
				<RecruiterPostingCard posting={posting} onPress={() => openPosting(posting)} />
			)}
			header={
				<StatusChips
					statuses={[null, ...POSTING_STATUSES]}
					value={status}
					onChange={setStatus}
					getLabel={option =>
						option ? t(`dashboard.statuses.${option}`) : t('common:all')
					}
				/>
			}
			skeleton={<PostingsSkeleton />}
			empty={
				<EmptyState
					icon={BriefcaseBusiness}
					title={t('dashboard.emptyTitle')}
					message={t('dashboard.emptyMessage')}
					action={{
						label: t('dashboard.emptyAction'),
						onPress: () => navigation.navigate('NewPosting')
					}}
				/>
			}
		/>
	)
}
