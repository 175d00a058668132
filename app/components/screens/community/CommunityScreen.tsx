import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { SPECIALTIES } from '@core/reference/specialties'

import { SearchButton } from '@/components/community/SearchButton'
import { HomeHeader, QueryView, Screen, ScrollBody } from '@/components/layout'
import { NotificationBell } from '@/components/notifications/NotificationBell'
import { RowGroup, SectionHeader, Skeleton, SkeletonGroup } from '@/components/ui'
import { useCommunityHomeQuery } from '@/hooks/community/usePostQueries'
import { usePostingBanEnd } from '@/hooks/community/usePostingAccess'
import { useAppNavigation } from '@/hooks/useAppNavigation'

import { AnonymousBoardCard } from './AnonymousBoardCard'
import { ClubSection } from './ClubSection'
import { FieldBoardRow } from './FieldBoardRow'

export function CommunityScreen(): ReactElement {
	const { t } = useTranslation(['community', 'account'])
	const navigation = useAppNavigation()
	const query = useCommunityHomeQuery()
	// Fetched ahead, so that opening a board takes one call.
	usePostingBanEnd()

	return (
		<Screen>
			<HomeHeader
				title={t('account:tabs.community')}
				trailing={
					<>
						<SearchButton boardId={null} />
						<NotificationBell />
					</>
				}
			/>
			<QueryView query={query} skeleton={<CommunitySkeleton />}>
				{home => (
					<ScrollBody onRefresh={query.refetch} className='gap-2.5'>
						<AnonymousBoardCard hotPost={home.hotPost} />
						<SectionHeader
							label={t('home.fieldBoards')}
							action={{
								label: t('home.allFieldBoards', { total: SPECIALTIES.length }),
								onPress: () => navigation.navigate('FieldBoards')
							}}
						/>
						<RowGroup>
							{home.fieldBoards.map(({ specialty, todayPostCount }) => (
								<FieldBoardRow
									key={specialty}
									specialty={specialty}
									subtitle={t('home.todayPostCount', { count: todayPostCount })}
								/>
							))}
						</RowGroup>
						<ClubSection home={home} />
					</ScrollBody>
				)}
			</QueryView>
		</Screen>
	)
}

function CommunitySkeleton(): ReactElement {
	return (
		<SkeletonGroup className='gap-3.5'>
			<Skeleton className='h-28 rounded-card' />
			<Skeleton className='h-3.5 w-28' />
			<Skeleton className='h-48 rounded-card' />
			<Skeleton className='h-3.5 w-16' />
			<View className='flex-row gap-2.5'>
				<Skeleton className='h-32 flex-1 rounded-card' />
				<Skeleton className='h-32 flex-1 rounded-card' />
			</View>
		</SkeletonGroup>
	)
}
