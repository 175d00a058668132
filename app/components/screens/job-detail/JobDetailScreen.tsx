import Flag from 'lucide-react-native/icons/flag'
import Lock from 'lucide-react-native/icons/lock'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EvaluationLink } from '@/components/evaluations/EvaluationLink'
import { ContactRows } from '@/components/jobs/ContactRows'
import { SavePostingButton } from '@/components/jobs/SavePostingButton'
import { QueryView, Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { ReportSheet } from '@/components/moderation/ReportSheet'
import { IconButton, Notice, SectionHeader } from '@/components/ui'
import { useJobPostingQuery } from '@/hooks/jobs/usePostingQueries'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/route-table'

import { ApplyFooter } from './ApplyFooter'
import { PostingDuties } from './PostingDuties'
import { PostingOverview } from './PostingOverview'

export function JobDetailScreen({ route }: ScreenProps<{ postingId: string }>): ReactElement {
	const { postingId } = route.params
	const { t } = useTranslation('jobs')
	const { userId } = useSession()
	const query = useJobPostingQuery(postingId)
	const [isReporting, setIsReporting] = useState(false)

	return (
		<Screen>
			<ScreenHeader
				title={t('detail.title')}
				trailing={
					query.data && (
						<>
							<SavePostingButton posting={query.data} />
							{query.data.recruiterId !== userId && (
								<IconButton
									icon={Flag}
									tone='muted'
									accessibilityLabel={t('detail.report')}
									onPress={() => setIsReporting(true)}
								/>
							)}
						</>
					)
				}
			/>
			<QueryView query={query}>
				{posting => (
					<>
						<ScrollBody onRefresh={query.refetch}>
							<PostingOverview posting={posting} />
							<EvaluationLink
								hospitalName={posting.hospitalName}
								specialty={posting.department}
							/>
							<SectionHeader label={t('fields.body')} className='mt-1' />
							<PostingDuties body={posting.body} />
							<SectionHeader label={t('detail.contact')} className='mt-1' />
							<ContactRows contact={posting} />
							<Notice icon={Lock} tone='primary' message={t('detail.privacy')} />
						</ScrollBody>
						<ApplyFooter posting={posting} />
					</>
				)}
			</QueryView>
			<ReportSheet
				subject={
					isReporting
						? { target: { type: 'posting', id: postingId, parentId: null } }
						: null
				}
				onClose={() => setIsReporting(false)}
			/>
		</Screen>
	)
}
