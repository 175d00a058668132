import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ApplicationStatusBadge } from '@/components/jobs/ApplicationStatusBadge'
import { PostingHeading } from '@/components/jobs/PostingHeading'
import { PostingStatusBadge } from '@/components/jobs/PostingStatusBadge'
import { SavePostingButton } from '@/components/jobs/SavePostingButton'
import { Badge, Card, Text } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import type { PostingListing } from '@/services/jobs/posting.service'

function ListingBadge({ posting }: { posting: PostingListing }): ReactElement {
	const { t } = useTranslation('jobs')
	if (posting.applicationStatus === null) return <PostingStatusBadge posting={posting} />
	if (posting.applicationStatus === 'withdrawn')
		return <ApplicationStatusBadge status='withdrawn' />
	return <Badge tone='success' icon={Check} label={t('badges.applied')} />
}

export function PostingCard({ posting }: { posting: PostingListing }): ReactElement {
	const { t } = useTranslation(['jobs', 'regions'])
	const navigation = useAppNavigation()

	return (
		<View>
			<Card
				onPress={() => navigation.navigate('JobDetail', { postingId: posting.id })}
				className='gap-2.5 py-3.5'
			>
				<PostingHeading
					title={posting.title}
					hospitalName={posting.hospitalName}
					className='pr-8'
				/>
				<View className='flex-row flex-wrap gap-1.5'>
					<Badge label={t(`departments.${posting.department}`)} />
					<Badge label={t(`regions:${posting.region}`)} />
					<Badge label={t(`hospitalSizes.${posting.hospitalSize}`)} />
				</View>
				<View className='flex-row items-center gap-3'>
					<Text weight='semibold' numberOfLines={2} className='flex-1'>
						{posting.salaryText}
					</Text>
					<ListingBadge posting={posting} />
				</View>
			</Card>
			<SavePostingButton
				posting={posting}
				variant='plain'
				className='absolute right-1 top-3.5'
			/>
		</View>
	)
}
