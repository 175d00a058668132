import WifiOff from 'lucide-react-native/icons/wifi-off'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '@core/hooks/useFormat'
import { toCalendarDate } from '@core/i18n/format'

import { Icon } from './Icon'
import { Text } from './Text'

interface OfflineBannerProps {
	/** When the content on screen was fetched, in epoch milliseconds. */
	savedAt?: number | null
	/** Replaces the text after "Offline". */
	message?: string
}

/** A full-width strip for directly below the header. The caller decides when to show it. */
export function OfflineBanner({ savedAt, message }: OfflineBannerProps): ReactElement {
	const { t } = useTranslation()
	const { formatTime, formatDate } = useFormat()
	const [today] = useState(() => toCalendarDate(Date.now()))

	function describeCache(): string {
		if (!savedAt) return t('offline.noConnection')
		if (toCalendarDate(savedAt) === today)
			return t('offline.savedAt', { time: formatTime(savedAt) })
		return t('offline.savedOn', { date: formatDate(savedAt, { style: 'short' }) })
	}

	return (
		<View
			role='status'
			aria-live='polite'
			className='min-h-9 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 bg-warning/12 px-4 py-2'
		>
			<Icon icon={WifiOff} size={14} tone='warning' />
			<Text variant='label' weight='bold' tone='warning'>
				{t('offline.title')}
			</Text>
			<Text variant='label' weight='regular' tone='warning' className='shrink text-center'>
				{message ?? describeCache()}
			</Text>
		</View>
	)
}
