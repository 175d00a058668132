import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business'
import Flag from 'lucide-react-native/icons/flag'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'

import { QueryView, Screen, ScreenHeader, ScrollBody } from '@/components/layout'
import { Badge, ListRow, RowGroup, RowsSkeleton } from '@/components/ui'
import { useModerationOverviewQuery } from '@/hooks/moderation/useModerationQueries'
import { useAppNavigation } from '@/hooks/useAppNavigation'

const QUEUES = [
	{ name: 'credentials', route: 'CredentialQueue', icon: ShieldCheck, tone: 'primary' },
	{ name: 'reports', route: 'ReportQueue', icon: Flag, tone: 'danger' },
	{
		name: 'recruiterRequests',
		route: 'RecruiterRequestQueue',
		icon: BriefcaseBusiness,
		tone: 'warning'
	}
] as const

export function ModerationScreen(): ReactElement {
	const { t } = useTranslation(['moderation', 'account'])
	const { formatNumber, formatRelativeTime } = useFormat()
	const navigation = useAppNavigation()
	const query = useModerationOverviewQuery()

	return (
		<Screen>
			<ScreenHeader title={t('account:moderatorTools')} />
			<QueryView query={query} skeleton={<RowsSkeleton count={QUEUES.length} />}>
				{overview => (
					<ScrollBody onRefresh={query.refetch}>
						<RowGroup>
							{QUEUES.map(({ name, route, icon, tone }) => {
								const { itemCount, oldestTime } = overview[name]
								return (
									<ListRow
										key={name}
										icon={icon}
										iconSize='md'
										tone={tone}
										title={t(`overview.queues.${name}`)}
										subtitle={
											oldestTime === null
												? t('overview.empty')
												: t('overview.oldest', {
														age: formatRelativeTime(oldestTime)
													})
										}
										trailing={
											itemCount > 0 && (
												<Badge
													label={formatNumber(itemCount)}
													tone={tone}
												/>
											)
										}
										hasChevron
										onPress={() => navigation.navigate(route)}
									/>
								)
							})}
						</RowGroup>
					</ScrollBody>
				)}
			</QueryView>
		</Screen>
	)
}
