import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import type { ImageAttachment } from '@core/messaging/envelope'

import { RemoteImage } from '@/components/media/RemoteImage'
import { ProgressBar, Touchable } from '@/components/ui'
import { useMessageImageQuery } from '@/hooks/messaging/useMessageImageQuery'
import { useMessenger } from '@/hooks/messaging/useMessenger'
import type { MessageRow } from '@/services/messaging/timeline-row'

import { useTimelineContext } from '../timeline-context'

const MIN_ASPECT_RATIO = 3 / 4
const MAX_ASPECT_RATIO = 2

export function MessagePhoto({
	row,
	attachment
}: {
	row: MessageRow
	attachment: ImageAttachment
}): ReactElement {
	const { t } = useTranslation('messaging')
	const { timeline, whisperTtlSec, openPhoto } = useTimelineContext()
	const query = useMessageImageQuery(
		{ conversationId: timeline.conversationId, messageId: row.id },
		attachment,
		whisperTtlSec !== null
	)
	const uploadedFraction = useStore(
		useMessenger().outbox.uploadProgress,
		progress => progress[row.id] ?? 0
	)
	const aspectRatio = Math.min(
		MAX_ASPECT_RATIO,
		Math.max(MIN_ASPECT_RATIO, attachment.width / attachment.height)
	)

	return (
		<View>
			<Touchable
				aria-label={t('message.viewPhoto')}
				onPress={() => (query.isError ? query.refetch() : openPhoto(row.id))}
			>
				<RemoteImage
					source={query.data ?? null}
					hasFailed={query.isError}
					accessibilityLabel={t('photo')}
					style={{ aspectRatio }}
				/>
			</Touchable>
			{row.status === 'sending' && uploadedFraction > 0 && (
				<View className='absolute inset-x-3 top-3 rounded-full bg-surface p-1'>
					<ProgressBar
						value={uploadedFraction}
						accessibilityLabel={t('message.uploading')}
					/>
				</View>
			)}
		</View>
	)
}
