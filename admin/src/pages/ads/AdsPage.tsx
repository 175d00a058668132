import { ImageIcon, Plus } from 'lucide-react'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { AdWithImageUrl } from '@core/ads/ad'
import { usePagedQuery } from '@core/hooks/usePagedQuery'
import { LIMITS } from '@core/limits'
import { getSeoulDate } from '@core/time/seoul-date'

import {
	Button,
	Card,
	ChipGroup,
	EmptyState,
	PageFrame,
	PagedView,
	Skeleton
} from '@admin/components/ui'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'
import { useUrlChoice } from '@admin/hooks/useUrlChoice'

import { AdDialog } from './AdDialog'
import { AdTile } from './AdTile'

const FILTERS = ['current', 'ended'] as const
const GRID_CLASSES = 'grid gap-4 sm:grid-cols-2 xl:grid-cols-3'
const SKELETON_KEYS = [1, 2, 3]

export function AdsPage(): ReactElement {
	const { t } = useTranslation(['consoleAds', 'console'])
	const { callApi } = useConsoleServices()
	const [filter, setFilter] = useUrlChoice('status', FILTERS)
	const [dialog, setDialog] = useState<{ ad: AdWithImageUrl | null } | null>(null)
	const [today] = useState(() => getSeoulDate(Date.now()))
	const query = usePagedQuery({
		queryKey: ['listAds', filter],
		fetchPage: cursor => callApi('listAds', { hasEnded: filter === 'ended', cursor })
	})

	return (
		<PageFrame
			title={t('console:pages.ads')}
			description={t('description', { itemCount: LIMITS.itemCountPerAd })}
			actions={
				<Button icon={Plus} label={t('add')} onClick={() => setDialog({ ad: null })} />
			}
			filters={
				<ChipGroup
					label={t('console:status')}
					options={FILTERS.map(value => ({ value, label: t(`filters.${value}`) }))}
					value={filter}
					onChange={setFilter}
				/>
			}
		>
			<PagedView
				query={query}
				skeleton={
					<div className={GRID_CLASSES}>
						{SKELETON_KEYS.map(key => (
							<Skeleton key={key} className='h-64' />
						))}
					</div>
				}
				empty={
					<Card>
						<EmptyState
							icon={ImageIcon}
							title={t(`emptyTitles.${filter}`)}
							message={t('emptyMessage')}
						/>
					</Card>
				}
			>
				{ads => (
					<div className={GRID_CLASSES}>
						{ads.map(ad => (
							<AdTile
								key={ad.id}
								ad={ad}
								today={today}
								onEdit={() => setDialog({ ad })}
							/>
						))}
					</div>
				)}
			</PagedView>
			{dialog && <AdDialog ad={dialog.ad} today={today} onClose={() => setDialog(null)} />}
		</PageFrame>
	)
}
