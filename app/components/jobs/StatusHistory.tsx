import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '@core/hooks/useFormat'
import type { StatusHistoryEntry } from '@core/jobs/application'

import { Card, SectionHeader, Text, cn } from '@/components/ui'

/** A timeline with the newest change first. */
export function StatusHistory({ history }: { history: StatusHistoryEntry[] }): ReactElement {
	const { t } = useTranslation('jobs')
	const { formatDateTime } = useFormat()

	return (
		<>
			<SectionHeader label={t('applications.history')} className='mt-1' />
			<Card>
				{[...history].reverse().map(({ status, note, changedAt }, index) => {
					const isOldest = index === history.length - 1
					return (
						<View key={status} className={cn('gap-1 pl-6', !isOldest && 'pb-4')}>
							{!isOldest && (
								<View className='absolute -bottom-2 left-1 top-2 w-0.5 bg-border' />
							)}
							<View
								className={cn(
									'absolute left-0 top-1.5 h-2.5 w-2.5 rounded-full',
									index === 0 ? 'bg-primary-text' : 'bg-foreground-muted'
								)}
							/>
							<View className='flex-row flex-wrap items-center justify-between gap-x-3'>
								<Text weight='semibold'>{t(`applicationStatus.${status}`)}</Text>
								<Text variant='caption' tone='muted'>
									{formatDateTime(changedAt)}
								</Text>
							</View>
							{note !== '' && (
								<Text variant='secondary' tone='muted' selectable>
									{note}
								</Text>
							)}
						</View>
					)
				})}
			</Card>
		</>
	)
}
