import Timer from 'lucide-react-native/icons/timer'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { WhisperTtlSec } from '@core/messaging/conversation'

import { Badge } from '@/components/ui'

export function WhisperTimerBadge({
	whisperTtlSec
}: {
	whisperTtlSec: WhisperTtlSec
}): ReactElement {
	const { t } = useTranslation('messaging')
	return <Badge tone='success' icon={Timer} label={t(`whisper.timers.${whisperTtlSec}s`)} />
}
