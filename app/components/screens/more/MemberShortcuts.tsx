import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Coins from 'lucide-react-native/icons/coins'
import Newspaper from 'lucide-react-native/icons/newspaper'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '@core/hooks/useFormat'

import { ListRow, RowGroup, ShortcutTile } from '@/components/ui'
import { useOpenSurveyCount } from '@/hooks/surveys/useOpenSurveyCount'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'

export function MemberShortcuts(): ReactElement {
	const { t } = useTranslation('settings')
	const { formatNumber } = useFormat()
	const { pointBalance } = useCurrentUser()
	const navigation = useAppNavigation()
	const surveyCount = useOpenSurveyCount()

	return (
		<>
			<RowGroup>
				<ListRow
					icon={Coins}
					iconSize='md'
					tone='warning'
					title={t('more.points', { balance: formatNumber(pointBalance) })}
					subtitle={
						surveyCount > 0
							? t('more.openSurveys', { count: surveyCount })
							: t('more.noOpenSurveys')
					}
					onPress={() => navigation.navigate('Points')}
				/>
			</RowGroup>
			<View className='flex-row gap-2.5'>
				<ShortcutTile
					icon={Newspaper}
					tone='info'
					label={t('more.news')}
					onPress={() => navigation.navigate('News')}
				/>
				<ShortcutTile
					icon={ChartNoAxesColumn}
					tone='success'
					label={t('more.evaluations')}
					onPress={() => navigation.navigate('Evaluations')}
				/>
				<ShortcutTile
					icon={ClipboardList}
					tone='primary'
					label={t('more.surveys')}
					onPress={() => navigation.navigate('Surveys')}
				/>
			</View>
		</>
	)
}
