import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Coins from 'lucide-react-native/icons/coins'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatPoints } from '@core/hooks/useFormatPoints'

import { PagedList, Screen, ScreenHeader } from '@/components/layout'
import { Button, Card, EmptyState, Gradient, IconTile, SectionHeader, Text } from '@/components/ui'
import { usePointEntriesQuery } from '@/hooks/points/usePointEntriesQuery'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'

import { PointEntryRow } from './PointEntryRow'

function BalanceCard(): ReactElement {
	const { t } = useTranslation('points')
	const { formatPoints } = useFormatPoints()
	const { pointBalance } = useCurrentUser()
	const navigation = useAppNavigation()

	return (
		<Card className='items-center gap-1 overflow-hidden pt-6'>
			<Gradient />
			<IconTile icon={Coins} tone='warning' size='lg' className='mb-2' />
			<Text variant='secondary' tone='muted'>
				{t('balance')}
			</Text>
			<Text
				variant='display'
				maxFontSizeMultiplier={1.3}
				className='text-[34px] leading-[42px]'
			>
				{formatPoints(pointBalance)}
			</Text>
			<Button
				variant='tinted'
				icon={ClipboardList}
				label={t('earnPoints')}
				onPress={() => navigation.navigate('Surveys', undefined, { pop: true })}
				className='mt-3 self-stretch'
			/>
		</Card>
	)
}

export function PointsScreen(): ReactElement {
	const { t } = useTranslation('points')
	const query = usePointEntriesQuery()

	return (
		<Screen>
			<ScreenHeader title={t('title')} />
			<PagedList
				variant='rows'
				query={query}
				keyExtractor={entry => entry.id}
				renderItem={entry => <PointEntryRow entry={entry} />}
				header={
					<>
						<BalanceCard />
						<SectionHeader label={t('history')} />
					</>
				}
				empty={
					<EmptyState
						icon={Coins}
						tone='neutral'
						title={t('emptyTitle')}
						message={t('emptyMessage')}
					/>
				}
			/>
		</Screen>
	)
}
