import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '@core/hooks/useFormat'
import { useFormatPoints } from '@core/hooks/useFormatPoints'
import type { PointEntry } from '@core/points/point-entry'

import { IconTile, Text } from '@/components/ui'

const PRESENTATIONS = {
	surveyReward: { icon: ClipboardCheck, tone: 'primary' },
	adjustment: { icon: SlidersHorizontal, tone: 'neutral' }
} as const

/** Unlike a `ListRow`, it shows a moderator's reason at full length. */
export function PointEntryRow({ entry }: { entry: PointEntry }): ReactElement {
	const { t } = useTranslation('points')
	const { formatDate } = useFormat()
	const { formatPoints, formatPointDelta } = useFormatPoints()

	return (
		<View accessible className='flex-row items-center gap-3 px-4 py-3'>
			<IconTile {...PRESENTATIONS[entry.kind]} />
			<View className='flex-1 gap-0.5'>
				<View className='flex-row gap-3'>
					<Text weight='semibold' className='flex-1'>
						{entry.reason}
					</Text>
					<Text weight='bold' tone={entry.delta > 0 ? 'success' : 'default'}>
						{formatPointDelta(entry.delta)}
					</Text>
				</View>
				<View className='flex-row flex-wrap justify-between gap-x-3'>
					<Text variant='caption' tone='muted'>
						{t(`kinds.${entry.kind}`)} · {formatDate(entry.createdAt)}
					</Text>
					<Text variant='caption' tone='muted'>
						{t('balanceAfter', { amount: formatPoints(entry.balanceAfter) })}
					</Text>
				</View>
			</View>
		</View>
	)
}
