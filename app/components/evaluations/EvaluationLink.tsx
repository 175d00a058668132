import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { formatScore } from '@core/evaluations/scores'
import { SPECIALTIES, type Specialty } from '@core/reference/specialties'

import { ListRow, RowGroup } from '@/components/ui'
import { useEvaluationHistoryQuery } from '@/hooks/evaluations/useEvaluationQueries'
import { useAppNavigation } from '@/hooks/useAppNavigation'

interface EvaluationLinkProps {
	hospitalName: string
	/** A department that is not a specialty, such as general practice, has no evaluation. */
	specialty: string | null
}

function LatestEvaluationRow(program: {
	hospitalName: string
	specialty: Specialty
}): ReactElement | null {
	const { t } = useTranslation('evaluations')
	const navigation = useAppNavigation()
	const latest = useEvaluationHistoryQuery(program).data?.[0]
	if (!latest) return null

	return (
		<RowGroup>
			<ListRow
				icon={ChartNoAxesColumn}
				tone='success'
				iconSize='md'
				title={t('link.title', { score: formatScore(latest.overallScore) })}
				subtitle={t('link.subtitle', { year: latest.year, total: latest.respondentCount })}
				onPress={() =>
					navigation.navigate('HospitalEvaluation', { ...program, year: latest.year })
				}
			/>
		</RowGroup>
	)
}

/** Opens the latest published evaluation of the department. Renders nothing when there is none. */
export function EvaluationLink({
	hospitalName,
	specialty
}: EvaluationLinkProps): ReactElement | null {
	const knownSpecialty = SPECIALTIES.find(candidate => candidate === specialty)
	if (!knownSpecialty) return null
	return <LatestEvaluationRow hospitalName={hospitalName} specialty={knownSpecialty} />
}
