import Eye from 'lucide-react-native/icons/eye'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconTile, Spinner, Text, Touchable } from '@/components/ui'
import { useIsOffline } from '@/hooks/useIsOffline'
import { usePendingPress } from '@/hooks/usePendingPress'

import { useTimelineContext } from '../timeline-context'

export function UnopenedWhisper({ messageId }: { messageId: string }): ReactElement {
	const { t } = useTranslation('messaging')
	const { timeline } = useTimelineContext()
	const { isPending, handlePress } = usePendingPress(() => timeline.openWhisper(messageId))
	const isOffline = useIsOffline()

	return (
		<Touchable
			aria-busy={isPending}
			onPress={handlePress}
			className='max-w-full flex-row items-center gap-2.5 rounded-card rounded-bl border border-dashed border-success px-3 py-2.5'
		>
			{isPending ? (
				<Spinner tone='success' className='size-9' />
			) : (
				<IconTile icon={Eye} tone='success' size='sm' />
			)}
			<View className='shrink'>
				<Text weight='semibold'>{t('whisper.tapToOpen')}</Text>
				<Text variant='caption' tone='muted'>
					{isOffline ? t('whisper.offlineHint') : t('whisper.openHint')}
				</Text>
			</View>
		</Touchable>
	)
}
