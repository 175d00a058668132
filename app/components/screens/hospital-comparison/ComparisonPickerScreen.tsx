import Columns2 from 'lucide-react-native/icons/columns-2'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { LIMITS } from '@core/limits'
import { normalizeHospitalName } from '@core/text/text'

import { EvaluationCard } from '@/components/evaluations/EvaluationCard'
import { PagedList, Screen, ScreenHeader } from '@/components/layout'
import { EmptyState, SearchField } from '@/components/ui'
import {
	type EvaluationTarget,
	useEvaluationsQuery
} from '@/hooks/evaluations/useEvaluationQueries'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import type { ScreenProps } from '@/navigation/route-table'

export function ComparisonPickerScreen({
	route: { params }
}: ScreenProps<EvaluationTarget>): ReactElement {
	const { t } = useTranslation(['evaluations', 'specialties'])
	const navigation = useAppNavigation()
	const { year, specialty } = params
	const [searchText, setSearchText] = useState('')
	const query = useEvaluationsQuery({ year, specialty, searchText, sortMetric: 'overall' })
	const firstHospitalKey = normalizeHospitalName(params.hospitalName)
	const items = query.items.filter(({ hospitalKey }) => hospitalKey !== firstHospitalKey)

	return (
		<Screen>
			<ScreenHeader
				title={t('compare.pickerTitle')}
				subtitle={`${t(`specialties:${specialty}`)} · ${year}`}
			/>
			<PagedList
				query={{ ...query, items }}
				keyExtractor={evaluation => evaluation.id}
				header={
					<SearchField
						value={searchText}
						onChangeText={setSearchText}
						placeholder={t('searchHospitals')}
					/>
				}
				empty={
					<EmptyState
						icon={Columns2}
						title={t(searchText ? 'noMatchTitle' : 'compare.noOtherTitle')}
						message={t('privacyNote', {
							minCount: LIMITS.minEvaluationRespondentCount
						})}
					/>
				}
				renderItem={evaluation => (
					<EvaluationCard
						evaluation={evaluation}
						mainMetric='overall'
						onPress={() =>
							navigation.navigate('HospitalComparison', {
								...params,
								otherHospitalName: evaluation.hospitalName
							})
						}
					/>
				)}
			/>
		</Screen>
	)
}
