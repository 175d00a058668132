import Clock from 'lucide-react-native/icons/clock'
import Globe from 'lucide-react-native/icons/globe'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { type CalendarEvent, EVENT_TONES, type EventStatus } from '@core/calendar/event'
import { formatEventTime } from '@core/calendar/event-time'
import { useFormat } from '@core/hooks/useFormat'
import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

import { EVENT_ICONS } from '@/components/calendar/event-icons'
import { Badge, Card, Gradient, IconTile, ListRow, RowGroup, Text } from '@/components/ui'
import { useInAppBrowser } from '@/hooks/useInAppBrowser'

interface EventOverviewProps {
	event: CalendarEvent
	status: EventStatus
}

export function EventOverview({ event, status }: EventOverviewProps): ReactElement {
	const { t } = useTranslation('calendar')
	const formatters = useFormat()
	const openPage = useInAppBrowser()
	const tone = EVENT_TONES[event.type]
	const time = formatEventTime(formatters, event)
	const dayCount = event.dates.length
	const day = formatters.formatDayLabel(event.startsAt, { timeZone: SEOUL_TIME_ZONE })

	return (
		<>
			<Card className='gap-3 overflow-hidden'>
				<Gradient className='opacity-50' />
				<View className='flex-row items-start justify-between gap-3'>
					<IconTile icon={EVENT_ICONS[event.type]} tone={tone} size='lg' />
					<View className='shrink flex-row flex-wrap justify-end gap-1.5'>
						{status !== 'upcoming' && (
							<Badge
								label={t(`statuses.${status}`)}
								tone={status === 'ongoing' ? 'info' : 'neutral'}
							/>
						)}
						<Badge label={t(`types.${event.type}`)} tone={tone} />
					</View>
				</View>
				<Text role='heading' variant='title' selectable>
					{event.title}
				</Text>
			</Card>
			<RowGroup>
				<ListRow
					icon={Clock}
					title={dayCount > 1 ? time : day}
					subtitle={`${dayCount > 1 ? t('detail.dayCount', { dayCount }) : time} · ${t('detail.timeZone')}`}
				/>
				{/* A `ListRow` would cut a long address short, and not let it be copied. */}
				<View className='flex-row items-center gap-3 py-2'>
					<IconTile icon={MapPin} tone='neutral' size='sm' />
					<Text weight='semibold' selectable className='flex-1'>
						{event.place}
					</Text>
				</View>
				{event.url !== '' && (
					<ListRow
						icon={Globe}
						title={t('detail.website')}
						subtitle={new URL(event.url).hostname}
						onPress={() => openPage(event.url)}
					/>
				)}
			</RowGroup>
		</>
	)
}
