import Timer from 'lucide-react-native/icons/timer'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { WHISPER_TTL_SECONDS, type WhisperTtlSec } from '@core/messaging/conversation'

import { WhisperNotice } from '@/components/messaging/WhisperNotice'
import { Chip, ChipRow } from '@/components/ui'

import { PeerPicker } from './PeerPicker'

export function NewWhisperScreen(): ReactElement {
	const { t } = useTranslation('messaging')
	const [whisperTtlSec, setWhisperTtlSec] = useState<WhisperTtlSec>(10)

	return (
		<PeerPicker
			title={t('newWhisper')}
			whisperTtlSec={whisperTtlSec}
			header={
				<>
					<WhisperNotice whisperTtlSec={whisperTtlSec} />
					<View role='radiogroup' aria-label={t('whisper.timerLabel')}>
						<ChipRow isWrapping>
							{WHISPER_TTL_SECONDS.map(option => (
								<Chip
									key={option}
									role='radio'
									icon={Timer}
									label={t(`whisper.timers.${option}s`)}
									isSelected={option === whisperTtlSec}
									onPress={() => setWhisperTtlSec(option)}
								/>
							))}
						</ChipRow>
					</View>
				</>
			}
		/>
	)
}
