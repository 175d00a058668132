import { type ReactElement, useMemo, useState } from 'react'

import type { Conversation } from '@core/messaging/conversation'

import { useSheetSubject } from '@/hooks/useSheetSubject'
import type { Timeline } from '@/services/messaging/timeline'
import type { MessageRow } from '@/services/messaging/timeline-row'

import { ConversationComposer } from './ConversationComposer'
import { MessageOptionsSheet } from './MessageOptionsSheet'
import { MessagePhotoViewer } from './MessagePhotoViewer'
import { TimelineList } from './TimelineList'
import { TimelineContext } from './timeline-context'

export function ConversationBody({
	conversation,
	timeline
}: {
	conversation: Conversation
	timeline: Timeline
}): ReactElement {
	const { type, whisperTtlSec } = conversation
	const [replyToId, setReplyToId] = useState<string | null>(null)
	const options = useSheetSubject<MessageRow>()
	const photo = useSheetSubject<string>()

	const context = useMemo(
		() => ({
			timeline,
			whisperTtlSec,
			isGroup: type === 'group',
			openMessageOptions: options.openSheet,
			openPhoto: photo.openSheet
		}),
		[timeline, whisperTtlSec, type, options.openSheet, photo.openSheet]
	)

	return (
		<TimelineContext value={context}>
			<TimelineList />
			<ConversationComposer
				conversation={conversation}
				replyToId={replyToId}
				onClearReply={() => setReplyToId(null)}
			/>
			{options.subject && (
				<MessageOptionsSheet
					row={options.subject}
					onReply={setReplyToId}
					{...options.sheetProps}
				/>
			)}
			{photo.subject !== null && (
				<MessagePhotoViewer messageId={photo.subject} {...photo.sheetProps} />
			)}
		</TimelineContext>
	)
}
