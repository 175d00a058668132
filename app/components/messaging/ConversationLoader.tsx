import MessageCircleOff from 'lucide-react-native/icons/message-circle-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ApiError } from '@core/api/api-error'
import type { Conversation } from '@core/messaging/conversation'

import { Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { EmptyState, ErrorState, RowsSkeleton } from '@/components/ui'
import { useConversation } from '@/hooks/messaging/useConversation'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useIsOffline } from '@/hooks/useIsOffline'

interface ConversationLoaderProps {
	conversationId: string
	skeleton?: ReactElement
	/** Renders the whole screen. */
	children: (conversation: Conversation) => ReactElement
}

/** Shows the loading, failed and removed states of a screen that is about one conversation. */
export function ConversationLoader({
	conversationId,
	skeleton = <RowsSkeleton />,
	children
}: ConversationLoaderProps): ReactElement {
	const { t } = useTranslation(['messaging', 'common'])
	const { conversation, error, retryLoading } = useConversation(conversationId)
	const navigation = useAppNavigation()
	const isOffline = useIsOffline()

	function renderPlaceholder(): ReactElement {
		if (error?.code === 'permission-denied') {
			return (
				<EmptyState
					icon={MessageCircleOff}
					title={t('timeline.goneTitle')}
					message={t('timeline.goneMessage')}
					action={{ label: t('common:close'), onPress: () => navigation.popToTop() }}
				/>
			)
		}
		const failure = isOffline
			? new ApiError('offline', `conversationId=${conversationId} is not cached`)
			: error
		return failure ? <ErrorState error={failure} onRetry={retryLoading} /> : skeleton
	}

	if (conversation) return children(conversation)
	return (
		<Screen>
			<ScreenHeader title={t('timeline.title')} />
			<ScrollBody>{renderPlaceholder()}</ScrollBody>
		</Screen>
	)
}
