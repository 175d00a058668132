import { useIsFocused } from '@react-navigation/native'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Conversation } from '@core/messaging/conversation'

import { HomeHeader, PagedList, Screen } from '@/components/layout'
import { useConversationFlagActions } from '@/components/messaging/useConversationFlagActions'
import { NotificationBell } from '@/components/notifications/NotificationBell'
import { ActionSheet, Button, IconButton, SearchField } from '@/components/ui'
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle'
import { useAndroidBack } from '@/hooks/useAndroidBack'
import { type SheetVisibility, useSheetSubject } from '@/hooks/useSheetSubject'
import { useToday } from '@/hooks/useToday'

import { ConversationListHeader } from './ConversationListHeader'
import { ConversationRow } from './ConversationRow'
import { EmptyConversationList } from './EmptyConversationList'
import { type ConversationFilter, useConversationListQuery } from './useConversationListQuery'

export function MessagesScreen(): ReactElement {
	const { t } = useTranslation('messaging')
	const [filter, setFilter] = useState<ConversationFilter>('all')
	// Null while the search field is closed.
	const [searchText, setSearchText] = useState<string | null>(null)
	const isSearching = searchText !== null
	const query = useConversationListQuery(isSearching ? 'all' : filter, searchText ?? '')
	const { subject, openSheet, sheetProps } = useSheetSubject<Conversation>()
	const today = useToday()
	const isFocused = useIsFocused()
	useAndroidBack(() => setSearchText(null), isSearching && isFocused)
	const scanButton = query.scanOlderConversations && (
		<Button
			variant='ghost'
			label={t('list.scanOlder')}
			onPress={query.scanOlderConversations}
			className='mt-2'
		/>
	)

	return (
		<Screen>
			<HomeHeader
				title={t('list.title')}
				trailing={
					<>
						<IconButton
							icon={isSearching ? X : Search}
							accessibilityLabel={
								isSearching ? t('list.closeSearch') : t('list.search')
							}
							onPress={() => setSearchText(isSearching ? null : '')}
						/>
						<NotificationBell />
					</>
				}
			/>
			<PagedList
				key={isSearching ? 'search' : 'browse'}
				variant='rows'
				query={query}
				keyExtractor={({ id }) => id}
				renderItem={conversation => (
					<ConversationRow
						conversation={conversation}
						today={today}
						onLongPress={openSheet}
					/>
				)}
				header={
					isSearching ? (
						<SearchField
							autoFocus
							value={searchText}
							onChangeText={setSearchText}
							placeholder={t('list.search')}
						/>
					) : (
						<ConversationListHeader filter={filter} onChangeFilter={setFilter} />
					)
				}
				footer={scanButton}
				empty={
					<>
						<EmptyConversationList view={isSearching ? 'search' : filter} />
						{scanButton}
					</>
				}
			/>
			{subject && <ConversationRowSheet conversation={subject} {...sheetProps} />}
		</Screen>
	)
}

function ConversationRowSheet({
	conversation,
	...sheetProps
}: SheetVisibility & { conversation: Conversation }): ReactElement {
	const title = useConversationTitle(conversation)
	const actions = useConversationFlagActions(conversation.id)
	return <ActionSheet {...sheetProps} title={title} actions={actions} />
}
