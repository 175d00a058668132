import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow'
import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { EvaluationYear } from '@core/evaluations/evaluation-year'
import { SCORE_METRICS, type ScoreMetric } from '@core/evaluations/scores'
import { useSpecialtyOptions } from '@core/hooks/useSpecialtyOptions'
import { LIMITS } from '@core/limits'

import { EvaluationCard } from '@/components/evaluations/EvaluationCard'
import { PagedList } from '@/components/layout'
import { ChipRow, EmptyState, FilterChip, SearchField, Text } from '@/components/ui'
import { useEvaluationsQuery } from '@/hooks/evaluations/useEvaluationQueries'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'

import { SelectChip } from './SelectChip'

interface EvaluationListProps {
	years: number[]
	latestYear: EvaluationYear
}

export function EvaluationList({ years, latestYear }: EvaluationListProps): ReactElement {
	const { t } = useTranslation('evaluations')
	const navigation = useAppNavigation()
	const specialtyOptions = useSpecialtyOptions()
	const ownSpecialty = useCurrentUser().specialty
	const [year, setYear] = useState(latestYear.year)
	const [specialty, setSpecialty] = useState(
		ownSpecialty && latestYear.specialtyTotals[ownSpecialty] ? ownSpecialty : null
	)
	const [searchText, setSearchText] = useState('')
	const [sortMetric, setSortMetric] = useState<ScoreMetric>('overall')
	const query = useEvaluationsQuery({ year, specialty, searchText, sortMetric })
	const privacyNote = t('privacyNote', { minCount: LIMITS.minEvaluationRespondentCount })

	function clearFilters(): void {
		setSpecialty(null)
		setSearchText('')
	}

	return (
		<PagedList
			query={query}
			keyExtractor={evaluation => evaluation.id}
			header={
				<>
					<SearchField
						value={searchText}
						onChangeText={setSearchText}
						placeholder={t('searchHospitals')}
					/>
					<ChipRow>
						<SelectChip
							title={t('year')}
							options={years.map(String).map(value => ({ value, label: value }))}
							value={String(year)}
							onChange={value => setYear(Number(value))}
						/>
						<FilterChip
							label={t('specialty')}
							options={specialtyOptions}
							value={specialty}
							onChange={setSpecialty}
						/>
						<SelectChip
							title={t('sortBy')}
							icon={ArrowDownWideNarrow}
							options={SCORE_METRICS.map(value => ({
								value,
								label: t(`metrics.${value}`)
							}))}
							value={sortMetric}
							onChange={setSortMetric}
						/>
					</ChipRow>
				</>
			}
			empty={
				<EmptyState
					icon={SearchX}
					title={t('noMatchTitle')}
					message={privacyNote}
					action={{ label: t('clearFilters'), onPress: clearFilters }}
				/>
			}
			footer={
				<Text variant='caption' tone='muted'>
					{t('source')} {privacyNote}
				</Text>
			}
			renderItem={evaluation => (
				<EvaluationCard
					evaluation={evaluation}
					mainMetric={sortMetric}
					onPress={() =>
						navigation.navigate('HospitalEvaluation', {
							hospitalName: evaluation.hospitalName,
							specialty: evaluation.specialty,
							year: evaluation.year
						})
					}
				/>
			)}
		/>
	)
}
