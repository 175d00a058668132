import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Club } from '@core/community/club'
import type { CommunityHome } from '@core/community/community-home'

import { ClubCard } from '@/components/community/ClubCard'
import { ClubEmptyState } from '@/components/community/ClubEmptyState'
import { CLUB_TOPIC_ICONS } from '@/components/community/community-icons'
import { Button, Card, IconTile, SectionHeader, Text } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'

export function ClubSection({ home }: { home: CommunityHome }): ReactElement {
	const { t } = useTranslation('community')
	const navigation = useAppNavigation()
	const { myClubs, hasMoreClubs, suggestedClubs } = home

	return (
		<View className='gap-2.5'>
			<SectionHeader
				label={t('club.clubs')}
				action={{ label: t('club.create'), onPress: () => navigation.navigate('NewClub') }}
			/>
			{myClubs.length > 0 && (
				<View className='flex-row flex-wrap gap-2.5'>
					{myClubs.map(club => (
						<ClubTile key={club.id} club={club} />
					))}
				</View>
			)}
			{hasMoreClubs && (
				<Button
					variant='secondary'
					label={t('club.allMyClubs')}
					onPress={() => navigation.navigate('MyClubs')}
				/>
			)}
			{suggestedClubs.map(club => (
				<ClubCard key={club.id} club={club} />
			))}
			{myClubs.length + suggestedClubs.length === 0 ? (
				<ClubEmptyState />
			) : (
				<Button
					variant='secondary'
					label={t('club.browse')}
					onPress={() => navigation.navigate('CommunitySearch', { boardId: null })}
				/>
			)}
		</View>
	)
}

function ClubTile({ club }: { club: Club }): ReactElement {
	const { t } = useTranslation('community')
	const navigation = useAppNavigation()

	return (
		<Card
			onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
			className='w-2/5 grow gap-0.5 py-3.5'
		>
			<IconTile {...CLUB_TOPIC_ICONS[club.topic]} className='mb-2' />
			<Text weight='semibold' numberOfLines={2}>
				{club.name}
			</Text>
			<Text variant='caption' tone='muted'>
				{t('club.memberCount', { count: club.memberCount })}
			</Text>
		</Card>
	)
}
