import CalendarX from 'lucide-react-native/icons/calendar-x'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatPoints } from '@core/hooks/useFormatPoints'

import { Button, StatusView } from '@/components/ui'
import { useAppNavigation } from '@/hooks/useAppNavigation'

const PRESENTATIONS = {
	answered: { icon: CircleCheck, tone: 'success' },
	full: { icon: Users, tone: 'warning' },
	closed: { icon: CalendarX, tone: 'neutral' }
} as const

interface SurveyOutcomeViewProps {
	state: keyof typeof PRESENTATIONS
	reward: number
}

export function SurveyOutcomeView({ state, reward }: SurveyOutcomeViewProps): ReactElement {
	const { t } = useTranslation('surveys')
	const { formatPoints } = useFormatPoints()
	const navigation = useAppNavigation()
	const isRewarded = state === 'answered'

	return (
		<StatusView
			{...PRESENTATIONS[state]}
			title={t(`outcomes.${state}.title`)}
			message={t(`outcomes.${state}.message`, { reward: formatPoints(reward) })}
			actions={
				<>
					{isRewarded && (
						<Button
							label={t('viewPoints')}
							onPress={() => navigation.replace('Points')}
						/>
					)}
					<Button
						variant={isRewarded ? 'secondary' : 'primary'}
						label={t('backToSurveys')}
						onPress={() => navigation.goBack()}
					/>
				</>
			}
		/>
	)
}
