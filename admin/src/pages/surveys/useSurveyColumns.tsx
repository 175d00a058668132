import { useTranslation } from 'react-i18next'

import type { Tone } from '@core/design/tones'
import { useFormat } from '@core/hooks/useFormat'
import { useFormatPoints } from '@core/hooks/useFormatPoints'
import type { Survey, SurveyState, SurveyWithState } from '@core/surveys/survey'

import { Badge, type Column, DateTime, ProgressBar } from '@admin/components/ui'

const STATE_TONES: Record<SurveyState, Tone> = {
	draft: 'warning',
	open: 'success',
	full: 'info',
	closed: 'neutral'
}

/** The facts that both the list and a survey's own page show. */
export function useSurveyColumns(): Column<SurveyWithState>[] {
	const { t } = useTranslation(['consoleSurveys', 'console', 'specialties'])
	const { formatNumber } = useFormat()
	const { formatPoints } = useFormatPoints()

	function describeAudience({ eligibleRoles, eligibleSpecialties }: Survey): string {
		const groups = [
			eligibleRoles.map(role => t(`roles.${role}`)).join(', '),
			eligibleSpecialties.map(specialty => t(`specialties:${specialty}`)).join(', ')
		]
		return groups.filter(group => group !== '').join(' · ') || t('everyone')
	}

	return [
		{
			header: t('console:status'),
			renderCell: ({ state }) => (
				<Badge tone={STATE_TONES[state]} label={t(`states.${state}`)} />
			)
		},
		{ header: t('fields.audience'), className: 'max-w-64', renderCell: describeAudience },
		{
			header: t('fields.responses'),
			renderCell: ({ responseCount, quota }) => (
				<div className='w-32 space-y-1 tabular-nums'>
					<p>
						{formatNumber(responseCount)} / {formatNumber(quota)}
					</p>
					<ProgressBar label={t('fields.responses')} fraction={responseCount / quota} />
				</div>
			)
		},
		{
			header: t('fields.reward'),
			className: 'whitespace-nowrap',
			renderCell: ({ reward }) => formatPoints(reward)
		},
		{
			header: t('fields.closingDate'),
			renderCell: ({ closesAt }) => <DateTime isDateOnly time={closesAt} />
		}
	]
}
