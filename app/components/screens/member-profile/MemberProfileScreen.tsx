import UserX from 'lucide-react-native/icons/user-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ProfileFacts } from '@/components/directory/ProfileFacts'
import { ProfileHero } from '@/components/directory/ProfileHero'
import { QueryView, Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { EmptyState, Skeleton, SkeletonGroup, Text } from '@/components/ui'
import { useProfileQuery } from '@/hooks/directory/useProfileQuery'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/route-table'

import { MemberActions } from './MemberActions'

export function MemberProfileScreen({ route }: ScreenProps<{ userId: string }>): ReactElement {
	const { t } = useTranslation('directory')
	const { userId } = useSession()
	const query = useProfileQuery(route.params.userId)

	return (
		<Screen>
			<ScreenHeader title={t('profile.title')} />
			<QueryView
				query={query}
				skeleton={<MemberProfileSkeleton />}
				notFound={
					<EmptyState
						icon={UserX}
						tone='neutral'
						title={t('profile.goneTitle')}
						message={t('profile.goneMessage')}
					/>
				}
			>
				{profile => (
					<ScrollBody onRefresh={query.refetch} className='pt-7'>
						<ProfileHero member={profile} />
						{profile.biography !== '' && (
							<Text className='px-4 pb-2 text-center'>{profile.biography}</Text>
						)}
						<ProfileFacts profile={profile} />
						{profile.id !== userId && <MemberActions profile={profile} />}
					</ScrollBody>
				)}
			</QueryView>
		</Screen>
	)
}

function MemberProfileSkeleton(): ReactElement {
	return (
		<SkeletonGroup className='items-center gap-3 pt-3'>
			<Skeleton className='h-[88px] w-[88px] rounded-full' />
			<Skeleton className='h-6 w-36' />
			<Skeleton className='h-4 w-52' />
			<Skeleton className='mt-3 h-36 w-full rounded-card' />
		</SkeletonGroup>
	)
}
