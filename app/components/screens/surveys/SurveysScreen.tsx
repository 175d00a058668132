import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Coins from 'lucide-react-native/icons/coins'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatPoints } from '@core/hooks/useFormatPoints'

import { PagedList, Screen, ScreenHeader } from '@/components/layout'
import { EmptyState, ListRow, RowGroup, SectionHeader, Text } from '@/components/ui'
import { useOpenSurveysQuery } from '@/hooks/surveys/useSurveyQueries'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'

import { SurveyCard } from './SurveyCard'

export function SurveysScreen(): ReactElement {
	const { t } = useTranslation(['surveys', 'points', 'common'])
	const { formatPoints } = useFormatPoints()
	const navigation = useAppNavigation()
	const { pointBalance } = useCurrentUser()
	const query = useOpenSurveysQuery()

	return (
		<Screen>
			<ScreenHeader title={t('title')} />
			<PagedList
				query={query}
				keyExtractor={survey => survey.id}
				renderItem={survey => <SurveyCard survey={survey} />}
				header={
					<>
						<RowGroup>
							<ListRow
								icon={Coins}
								iconSize='md'
								tone='warning'
								title={formatPoints(pointBalance)}
								subtitle={t('points:balance')}
								onPress={() =>
									navigation.navigate('Points', undefined, { pop: true })
								}
							/>
						</RowGroup>
						<SectionHeader label={t('openSurveys')} />
					</>
				}
				empty={
					<EmptyState
						icon={ClipboardList}
						title={t('emptyTitle')}
						message={t('emptyMessage')}
						action={{ label: t('common:refresh'), onPress: query.refresh }}
					/>
				}
				footer={
					<Text variant='caption' tone='muted'>
						{t('anonymityNote')}
					</Text>
				}
			/>
		</Screen>
	)
}
