import type { ReactElement } from 'react'
import { useStore } from 'zustand'

import type { ImageAttachment } from '@core/messaging/envelope'

import { ImageViewer } from '@/components/media/ImageViewer'
import { useMessageImageQuery } from '@/hooks/messaging/useMessageImageQuery'
import type { SheetVisibility } from '@/hooks/useSheetSubject'
import { type MessageRow, findMessageRow } from '@/services/messaging/timeline-row'

import { WhisperCountdownBar } from './message/WhisperCountdownBar'
import { useTimelineContext } from './timeline-context'

/** It follows the timeline's row, so it disappears when the message expires or is deleted. */
export function MessagePhotoViewer({
	messageId,
	...visibility
}: SheetVisibility & { messageId: string }): ReactElement | null {
	const row = useStore(useTimelineContext().timeline.store, ({ rows }) =>
		findMessageRow(rows, messageId)
	)
	const attachment = row?.body.status === 'decrypted' ? row.body.content.image : null
	return (
		row &&
		attachment && <DecryptedPhotoViewer row={row} attachment={attachment} {...visibility} />
	)
}

function DecryptedPhotoViewer({
	row,
	attachment,
	...visibility
}: SheetVisibility & { row: MessageRow; attachment: ImageAttachment }): ReactElement {
	const { timeline, whisperTtlSec } = useTimelineContext()
	const { data: source, refetch } = useMessageImageQuery(
		{ conversationId: timeline.conversationId, messageId: row.id },
		attachment,
		whisperTtlSec !== null
	)

	return (
		<ImageViewer
			{...visibility}
			sources={source ? [source] : []}
			onRetry={refetch}
			trailing={
				row.endsAt !== null &&
				whisperTtlSec !== null && (
					<WhisperCountdownBar endsAt={row.endsAt} whisperTtlSec={whisperTtlSec} />
				)
			}
		/>
	)
}
