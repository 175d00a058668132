import Crown from 'lucide-react-native/icons/crown'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { MemberAvatar } from '@/components/directory/MemberAvatar'
import { PagedList, Screen, ScreenHeader } from '@/components/layout'
import { Badge, EmptyState, ListRow } from '@/components/ui'
import { useClubMembersQuery, useClubQuery } from '@/hooks/community/useClubQueries'
import { useMemberSubtitle } from '@/hooks/directory/useMemberSubtitle'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import type { ScreenProps } from '@/navigation/route-table'

export function ClubMembersScreen({ route }: ScreenProps<{ clubId: string }>): ReactElement {
	const { t } = useTranslation('community')
	const navigation = useAppNavigation()
	const getSubtitle = useMemberSubtitle()
	const { data: club } = useClubQuery(route.params.clubId)
	const query = useClubMembersQuery(route.params.clubId)

	return (
		<Screen>
			<ScreenHeader title={t('club.members')} subtitle={club?.name} />
			<PagedList
				query={query}
				variant='rows'
				keyExtractor={member => member.id}
				renderItem={member => (
					<ListRow
						leading={<MemberAvatar member={member} />}
						title={member.name}
						subtitle={getSubtitle(member)}
						trailing={
							member.isOwner && (
								<Badge tone='warning' icon={Crown} label={t('club.owner')} />
							)
						}
						onPress={() => navigation.navigate('MemberProfile', { userId: member.id })}
						className='px-4'
					/>
				)}
				empty={
					<EmptyState
						icon={Users}
						title={t('club.noMembersTitle')}
						message={t('club.noMembersMessage')}
					/>
				}
			/>
		</Screen>
	)
}
