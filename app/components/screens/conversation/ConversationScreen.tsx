import { useFocusEffect } from '@react-navigation/native'
import { type ReactElement, useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import type { Conversation } from '@core/messaging/conversation'

import { Screen } from '@/components/layout'
import { ConversationLoader } from '@/components/messaging/ConversationLoader'
import { WhisperNotice } from '@/components/messaging/WhisperNotice'
import { OfflineBanner } from '@/components/ui'
import { useTimeline } from '@/hooks/messaging/useTimeline'
import { useAppServices } from '@/hooks/useAppServices'
import { useIsOffline } from '@/hooks/useIsOffline'
import { useToast } from '@/hooks/useToast'
import type { ScreenProps } from '@/navigation/route-table'

import { ConversationBody } from './ConversationBody'
import { ConversationHeader } from './ConversationHeader'
import { TimelineSkeleton } from './TimelineSkeleton'

export function ConversationScreen({
	route
}: ScreenProps<{ conversationId: string }>): ReactElement {
	return (
		<ConversationLoader
			conversationId={route.params.conversationId}
			skeleton={<TimelineSkeleton />}
		>
			{conversation => (
				<LoadedConversation key={conversation.id} conversation={conversation} />
			)}
		</ConversationLoader>
	)
}

function useScreenshotNotice(isEnabled: boolean): void {
	const { t } = useTranslation('messaging')
	const { screenCapture } = useAppServices()
	const { showInfo } = useToast()

	useFocusEffect(
		useCallback(() => {
			if (!isEnabled) return undefined
			return screenCapture.onScreenshot(() =>
				showInfo(t('whisper.screenshotTitle'), { detail: t('whisper.screenshotDetail') })
			)
		}, [isEnabled, screenCapture, showInfo, t])
	)
}

function LoadedConversation({ conversation }: { conversation: Conversation }): ReactElement {
	const { whisperTtlSec } = conversation
	const { t } = useTranslation('messaging')
	const timeline = useTimeline(conversation)
	const isOffline = useIsOffline()
	useScreenshotNotice(whisperTtlSec !== null)

	return (
		<Screen>
			<ConversationHeader conversation={conversation} />
			{isOffline && <OfflineBanner message={t('timeline.offline')} />}
			{whisperTtlSec !== null && (
				<WhisperNotice whisperTtlSec={whisperTtlSec} className='mx-4 mb-1 mt-3.5' />
			)}
			{timeline && <ConversationBody conversation={conversation} timeline={timeline} />}
		</Screen>
	)
}
