import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { isAnswerAccepted, omitBlankAnswers } from '@core/surveys/answers'
import type { SurveyForm } from '@core/surveys/survey'

import { FormBody, Screen, ScreenFooter, ScreenHeader } from '@/components/layout'
import { RewardBadge } from '@/components/surveys/RewardBadge'
import { Button, OfflineBanner, ProgressBar, Text } from '@/components/ui'
import { useSurveyDraft } from '@/hooks/surveys/useSurveyDraft'
import { useSubmitSurveyMutation } from '@/hooks/surveys/useSurveyQueries'
import { useIsOffline } from '@/hooks/useIsOffline'

import { AnswerInput } from './AnswerInput'

/** One question at a time. Leaving needs no confirmation, since every change is saved. */
export function Questionnaire({ form }: { form: SurveyForm }): ReactElement {
	const { t } = useTranslation(['surveys', 'common'])
	const isOffline = useIsOffline()
	const submission = useSubmitSurveyMutation(form.id)
	const { draft, updateDraft } = useSurveyDraft(form)
	const { questionIndex, questionVersion } = draft

	const question = form.questions[questionIndex]
	if (!question) throw new RangeError(`surveyId=${form.id} has no questionIndex=${questionIndex}`)

	const answers = omitBlankAnswers(draft.answers)
	const canContinue = isAnswerAccepted(question, answers[question.id])
	const isSkipping = !question.isRequired && answers[question.id] === undefined
	const position = questionIndex + 1
	const progressLabel = t('progress', { position, total: form.questionCount })

	return (
		<Screen>
			<ScreenHeader
				title={form.title}
				subtitle={progressLabel}
				trailing={<RewardBadge reward={form.reward} />}
			/>
			{isOffline && <OfflineBanner message={t('offlineNote')} />}
			<FormBody key={question.id} className='gap-3'>
				<ProgressBar
					value={position / form.questionCount}
					accessibilityLabel={progressLabel}
				/>
				<View className='mt-3 gap-2.5'>
					{questionIndex === 0 && form.description !== '' && (
						<Text variant='secondary' tone='muted'>
							{form.description}
						</Text>
					)}
					<Text role='heading' variant='display'>
						{question.prompt}
					</Text>
					<Text variant='secondary' tone='muted'>
						{t(`instructions.${question.type}`)}
						{!question.isRequired && ` · ${t('common:optional')}`}
					</Text>
				</View>
				<AnswerInput
					question={question}
					answer={draft.answers[question.id]}
					onChange={answer =>
						updateDraft({ answers: { ...draft.answers, [question.id]: answer } })
					}
				/>
			</FormBody>
			<ScreenFooter className='flex-row'>
				{questionIndex > 0 && (
					<Button
						variant='secondary'
						label={t('previousQuestion')}
						disabled={submission.isPending}
						onPress={() => updateDraft({ questionIndex: questionIndex - 1 })}
						className='flex-1'
					/>
				)}
				{position < form.questionCount ? (
					<Button
						label={isSkipping ? t('skip') : t('common:next')}
						disabled={!canContinue}
						onPress={() => updateDraft({ questionIndex: questionIndex + 1 })}
						className='flex-1'
					/>
				) : (
					<Button
						label={t('common:submit')}
						disabled={!canContinue || isOffline}
						onPress={() => submission.mutateAsync({ questionVersion, answers })}
						className='flex-1'
					/>
				)}
			</ScreenFooter>
		</Screen>
	)
}
