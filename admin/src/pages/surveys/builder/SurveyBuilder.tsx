import { type ReactElement, useState } from 'react'
import { type Control, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useNavigate } from 'react-router'

import { useZodForm } from '@core/hooks/useZodForm'
import { createId } from '@core/id'
import { type Survey, hasLockedQuestions } from '@core/surveys/survey'
import { type SurveyDetails, surveyDetailsSchema } from '@core/surveys/survey.schema'

import { Form, FormError, PageFrame, SubmitButton } from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'
import { useDiscardGuard } from '@admin/hooks/useDiscardGuard'

import { type PreviewPosition, SurveyPreview } from '../SurveyPreview'
import { QuestionList } from './QuestionList'
import { SurveySettings } from './SurveySettings'
import { getInitialDetails } from './survey-defaults'

/** Subscribes by itself, so that a keystroke does not render every question's fields. */
function LivePreview({
	control,
	...position
}: PreviewPosition & { control: Control<SurveyDetails> }): ReactElement {
	const [title, description, reward, questions] = useWatch({
		control,
		name: ['title', 'description', 'reward', 'questions']
	})
	return <SurveyPreview survey={{ title, description, reward, questions }} {...position} />
}

/** A null `survey` starts a new one. */
export function SurveyBuilder({ survey }: { survey: Survey | null }): ReactElement {
	const { t } = useTranslation(['consoleSurveys', 'common'])
	const navigate = useNavigate()
	const runAction = useApiAction()
	const [surveyId] = useState(() => survey?.id ?? createId())
	const [defaultValues] = useState(() => getInitialDetails(survey))
	const [previewIndex, setPreviewIndex] = useState(0)
	const form = useZodForm(surveyDetailsSchema, { defaultValues })
	const { isDirty, isSubmitting } = form.formState
	useDiscardGuard(isDirty && !isSubmitting)
	const surveyPath = `/surveys/${surveyId}`

	async function saveSurvey(details: SurveyDetails): Promise<void> {
		await runAction('saveSurvey', { surveyId, details }, t('saved'))
		await navigate(surveyPath, { replace: true })
	}

	return (
		<PageFrame
			title={t(survey ? 'edit' : 'create')}
			backPath={survey ? surveyPath : '/surveys'}
		>
			<div className='flex flex-wrap items-start justify-center gap-5'>
				<Form form={form} onSubmit={saveSurvey} className='min-w-0 flex-1 basis-[32rem]'>
					<SurveySettings control={form.control} />
					<QuestionList
						control={form.control}
						isLocked={survey !== null && hasLockedQuestions(survey)}
						onFocusQuestion={setPreviewIndex}
					/>
					<div className='flex flex-wrap justify-end gap-2.5'>
						<FormError />
						<SubmitButton label={survey ? t('common:save') : t('saveDraft')} />
					</div>
				</Form>
				<LivePreview
					control={form.control}
					questionIndex={previewIndex}
					onSelectQuestion={setPreviewIndex}
				/>
			</div>
		</PageFrame>
	)
}
