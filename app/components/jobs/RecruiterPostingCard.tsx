import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '@core/hooks/useFormat'
import { type ApplicantCounts, sumApplicantCounts } from '@core/jobs/application'
import type { RecruiterPosting } from '@core/jobs/posting'

import { Card, Text } from '@/components/ui'

import { PostingHeading } from './PostingHeading'
import { PostingStatusBadge } from './PostingStatusBadge'

const COUNT_COLUMNS = ['total', 'submitted', 'interview', 'accepted'] as const

function ApplicantCountRow({ counts }: { counts: ApplicantCounts }): ReactElement {
	const { t } = useTranslation('jobs')
	const { formatNumber } = useFormat()

	return (
		<View className='flex-row rounded-control bg-background py-2.5'>
			{COUNT_COLUMNS.map(column => {
				const count =
					column === 'total' ? sumApplicantCounts(counts) : (counts[column] ?? 0)
				const isHighlighted = column === 'submitted' && count > 0
				return (
					<View key={column} className='flex-1 items-center'>
						<Text variant='title' tone={isHighlighted ? 'primary' : 'default'}>
							{formatNumber(count)}
						</Text>
						<Text
							variant='micro'
							maxFontSizeMultiplier={1.3}
							tone={isHighlighted ? 'primary' : 'muted'}
							numberOfLines={1}
						>
							{t(`dashboard.counts.${column}`)}
						</Text>
					</View>
				)
			})}
		</View>
	)
}

interface RecruiterPostingCardProps {
	posting: RecruiterPosting
	onPress?: () => void
}

export function RecruiterPostingCard({
	posting,
	onPress
}: RecruiterPostingCardProps): ReactElement {
	const { t } = useTranslation('jobs')
	const { formatCalendarDate, formatDate } = useFormat()
	const departmentName = posting.department && t(`departments.${posting.department}`)
	const dateText =
		posting.status === 'draft'
			? t('dashboard.editedAt', { date: formatDate(posting.updatedAt, { style: 'short' }) })
			: t('dashboard.deadline', { date: formatCalendarDate(posting.deadline, 'short') })

	return (
		<Card onPress={onPress} className='gap-3'>
			<PostingHeading
				title={posting.title}
				hospitalName={posting.hospitalName}
				subtitle={departmentName ? `${departmentName} · ${dateText}` : dateText}
				trailing={<PostingStatusBadge posting={posting} />}
			/>
			{posting.status !== 'draft' && <ApplicantCountRow counts={posting.applicantCounts} />}
		</Card>
	)
}
