import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '@core/hooks/useFormat'
import type { SurveySummary } from '@core/surveys/survey'
import { SEOUL_TIME_ZONE, getSeoulDate } from '@core/time/seoul-date'

import { RewardBadge } from '@/components/surveys/RewardBadge'
import { Badge, Card, IconTile, Text } from '@/components/ui'
import { useStoredSurveyDraft } from '@/hooks/surveys/useSurveyDraft'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useToday } from '@/hooks/useToday'

const LOW_REMAINING_RESPONSE_COUNT = 20

export function SurveyCard({ survey }: { survey: SurveySummary }): ReactElement {
	const { t } = useTranslation('surveys')
	const { formatCalendarDate } = useFormat()
	const navigation = useAppNavigation()
	const today = useToday(SEOUL_TIME_ZONE)
	const draft = useStoredSurveyDraft(survey.id).value
	const closingDate = getSeoulDate(survey.closesAt)

	return (
		<Card
			className='gap-2.5'
			onPress={() => navigation.navigate('Survey', { surveyId: survey.id })}
		>
			<View className='flex-row items-center gap-3'>
				<IconTile icon={ClipboardList} />
				<Text variant='headline' numberOfLines={3} className='flex-1'>
					{survey.title}
				</Text>
				<RewardBadge reward={survey.reward} />
			</View>
			{survey.description !== '' && (
				<Text variant='secondary' tone='muted' numberOfLines={2}>
					{survey.description}
				</Text>
			)}
			<View className='flex-row flex-wrap gap-1.5'>
				{draft?.questionVersion === survey.questionVersion && (
					<Badge icon={PencilLine} tone='primary' label={t('inProgress')} />
				)}
				<Badge label={t('questionCount', { count: survey.questionCount })} />
				{closingDate === today ? (
					<Badge tone='danger' label={t('closesToday')} />
				) : (
					<Badge
						label={t('closesOn', { date: formatCalendarDate(closingDate, 'short') })}
					/>
				)}
				{survey.remainingResponseCount <= LOW_REMAINING_RESPONSE_COUNT && (
					<Badge
						tone='danger'
						label={t('placesLeft', { count: survey.remainingResponseCount })}
					/>
				)}
			</View>
		</Card>
	)
}
