import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useCountdown } from '@core/hooks/useCountdown'
import { useFormat } from '@core/hooks/useFormat'
import type { WhisperTtlSec } from '@core/messaging/conversation'

import { Text, cn } from '@/components/ui'

interface WhisperCountdownBarProps {
	endsAt: number
	whisperTtlSec: WhisperTtlSec
	isOnPrimary?: boolean
}

export function WhisperCountdownBar({
	endsAt,
	whisperTtlSec,
	isOnPrimary = false
}: WhisperCountdownBarProps): ReactElement {
	const { t } = useTranslation('messaging')
	const { formatCountdown } = useFormat()
	const remainingSeconds = Math.min(useCountdown(endsAt), whisperTtlSec)
	const label =
		remainingSeconds > 60
			? formatCountdown(remainingSeconds)
			: t('whisper.seconds', { total: remainingSeconds })

	return (
		<View
			accessible
			role='timer'
			aria-label={t('whisper.timeLeft', { time: label })}
			className='min-w-32 flex-row items-center gap-3'
		>
			<View
				className={cn(
					'h-1.5 flex-1 rounded-full',
					isOnPrimary ? 'bg-on-primary/25' : 'bg-success/12'
				)}
			>
				<View
					className={cn(
						'h-full rounded-full',
						isOnPrimary ? 'bg-on-primary' : 'bg-success'
					)}
					style={{ width: `${(100 * remainingSeconds) / whisperTtlSec}%` }}
				/>
			</View>
			<Text
				variant='caption'
				weight='semibold'
				tone={isOnPrimary ? 'onPrimary' : 'success'}
				className='min-w-8 text-right'
			>
				{label}
			</Text>
		</View>
	)
}
