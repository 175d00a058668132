import CameraOff from 'lucide-react-native/icons/camera-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { WhisperTtlSec } from '@core/messaging/conversation'

import { Notice } from '@/components/ui'

export function WhisperNotice({
	whisperTtlSec,
	className
}: {
	whisperTtlSec: WhisperTtlSec
	className?: string
}): ReactElement {
	const { t } = useTranslation('messaging')
	const duration = t(`whisper.durations.${whisperTtlSec}s`)
	return (
		<Notice
			tone='success'
			icon={CameraOff}
			message={t('whisper.notice', { duration })}
			className={className}
		/>
	)
}
