import { useQueryClient } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PagedQuery } from '@core/hooks/usePagedQuery'
import { type Conversation, isGroupManager } from '@core/messaging/conversation'

import { PagedList, Screen, ScreenHeader } from '@/components/layout'
import { ConversationLoader } from '@/components/messaging/ConversationLoader'
import { ParticipantAvatar } from '@/components/messaging/ParticipantAvatar'
import { Badge, ListRow } from '@/components/ui'
import { useMemberSubtitle } from '@/hooks/directory/useMemberSubtitle'
import { useProfileQuery } from '@/hooks/directory/useProfileQuery'
import { useMemberName } from '@/hooks/messaging/useMemberNames'
import { useSession } from '@/hooks/useSession'
import { useSheetSubject } from '@/hooks/useSheetSubject'
import type { ScreenProps } from '@/navigation/route-table'

import { GroupMemberSheet } from './GroupMemberSheet'
import { GroupSummary } from './GroupSummary'

export function GroupDetailsScreen({
	route
}: ScreenProps<{ conversationId: string }>): ReactElement {
	return (
		<ConversationLoader conversationId={route.params.conversationId}>
			{group => <GroupDetails group={group} />}
		</ConversationLoader>
	)
}

function GroupDetails({ group }: { group: Conversation }): ReactElement {
	const { t } = useTranslation('messaging')
	const queryClient = useQueryClient()
	const { subject, openSheet, sheetProps } = useSheetSubject<string>()

	// The conversation holds every id. A profile is read when its row scrolls into view.
	const members: PagedQuery<string> = {
		items: group.memberIds,
		isLoading: false,
		isLoadingMore: false,
		error: null,
		updatedAt: 0,
		loadMore: () => undefined,
		refresh: () => queryClient.invalidateQueries({ queryKey: ['profile'] })
	}

	return (
		<Screen>
			<ScreenHeader title={t('group.details')} />
			<PagedList
				variant='plain'
				query={members}
				keyExtractor={userId => userId}
				renderItem={userId => (
					<GroupMemberRow
						userId={userId}
						isManager={isGroupManager(group, userId)}
						onPress={() => openSheet(userId)}
					/>
				)}
				header={<GroupSummary group={group} />}
				empty={null}
			/>
			{subject !== null && (
				<GroupMemberSheet group={group} userId={subject} {...sheetProps} />
			)}
		</Screen>
	)
}

function GroupMemberRow({
	userId,
	isManager,
	onPress
}: {
	userId: string
	isManager: boolean
	onPress(): void
}): ReactElement {
	const { t } = useTranslation('messaging')
	const { data: profile } = useProfileQuery(userId)
	const getSubtitle = useMemberSubtitle()
	const name = useMemberName(userId)
	const isOwn = userId === useSession().userId

	return (
		<ListRow
			className='px-4'
			leading={<ParticipantAvatar userId={userId} />}
			title={name}
			subtitle={profile && getSubtitle(profile)}
			trailing={
				(isOwn || isManager) && (
					<View className='items-end gap-1'>
						{isOwn && <Badge label={t('you')} />}
						{isManager && <Badge tone='primary' label={t('group.manager')} />}
					</View>
				)
			}
			hasChevron={!isOwn}
			onPress={isOwn ? undefined : onPress}
		/>
	)
}
