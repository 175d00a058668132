import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '@core/hooks/useFormat'
import type { PublishedPosting } from '@core/jobs/posting'

import { FactRow } from '@/components/directory/FactRow'
import { HospitalTile } from '@/components/jobs/HospitalTile'
import { PostingStatusBadge } from '@/components/jobs/PostingStatusBadge'
import { Card, Gradient, RowGroup, Text } from '@/components/ui'

export function PostingOverview({ posting }: { posting: PublishedPosting }): ReactElement {
	const { t } = useTranslation(['jobs', 'regions'])
	const { formatCalendarDate, formatDate } = useFormat()

	return (
		<>
			<Card className='gap-3 overflow-hidden'>
				<Gradient direction='diagonal' className='opacity-60' />
				<View className='flex-row items-center gap-3'>
					<HospitalTile hospitalName={posting.hospitalName} />
					<View className='flex-1 gap-0.5'>
						<Text weight='semibold'>{posting.hospitalName}</Text>
						<Text variant='caption' tone='muted'>
							{t('detail.publishedAt', {
								date: formatDate(posting.publishedAt, { style: 'short' })
							})}
						</Text>
					</View>
				</View>
				<View className='gap-1'>
					<Text role='heading' variant='display' selectable>
						{posting.title}
					</Text>
					<View className='flex-row items-center gap-3'>
						<Text variant='headline' tone='primary' className='flex-1'>
							{posting.salaryText}
						</Text>
						<PostingStatusBadge posting={posting} />
					</View>
				</View>
			</Card>
			<RowGroup>
				<FactRow
					label={t('fields.department')}
					value={t(`departments.${posting.department}`)}
				/>
				<FactRow label={t('fields.region')} value={t(`regions:${posting.region}`)} />
				<FactRow
					label={t('fields.hospitalSize')}
					value={t(`hospitalSizes.${posting.hospitalSize}`)}
					note={t(`hospitalSizeDescriptions.${posting.hospitalSize}`)}
				/>
				<FactRow
					label={t('fields.deadline')}
					value={formatCalendarDate(posting.deadline, 'medium')}
					note={t('detail.deadlineNote')}
				/>
			</RowGroup>
		</>
	)
}
