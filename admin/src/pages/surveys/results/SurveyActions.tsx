import { CircleStop, Download, Pencil, Send, Trash2 } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Link, useNavigate } from 'react-router'

import { type SurveyWithState, hasLockedQuestions } from '@core/surveys/survey'

import { Button, getButtonClasses } from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'
import { downloadCsv } from '@admin/services/csv-file'
import { requestConfirmation } from '@admin/store/confirmation.store'

import { buildResponseTable, fetchAllResponses } from './response-table'

export function SurveyActions({ survey }: { survey: SurveyWithState }): ReactElement {
	const { t } = useTranslation(['consoleSurveys', 'common'])
	const { callApi } = useConsoleServices()
	const navigate = useNavigate()
	const runAction = useApiAction()

	async function confirmAndRun(
		operation: 'publishSurvey' | 'closeSurvey' | 'deleteSurvey'
	): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: t(`${operation}.title`),
			message: t(`${operation}.message`),
			confirmLabel: t(`${operation}.label`),
			isDestructive: operation !== 'publishSurvey'
		})
		if (!isConfirmed) return
		await runAction(operation, { surveyId: survey.id }, t(`${operation}.done`))
		if (operation === 'deleteSurvey') await navigate('/surveys', { replace: true })
	}

	async function exportResponses(): Promise<void> {
		const responses = await fetchAllResponses(callApi, survey.id)
		downloadCsv(
			survey.title,
			buildResponseTable(survey.questions, responses, t('results.responseNumber'))
		)
	}

	return (
		<>
			{!hasLockedQuestions(survey) && (
				<Button
					variant='ghost'
					icon={Trash2}
					label={t('deleteSurvey.label')}
					onClick={() => confirmAndRun('deleteSurvey')}
				/>
			)}
			{survey.state === 'open' && (
				<Button
					variant='secondary'
					icon={CircleStop}
					label={t('closeSurvey.label')}
					onClick={() => confirmAndRun('closeSurvey')}
				/>
			)}
			<Link
				to={`/surveys/${survey.id}/edit`}
				className={getButtonClasses({ variant: 'secondary' })}
			>
				<Pencil size={18} />
				{t('common:edit')}
			</Link>
			{survey.responseCount > 0 && (
				<Button
					variant='secondary'
					icon={Download}
					label={t('results.exportCsv')}
					onClick={exportResponses}
				/>
			)}
			{survey.status !== 'published' && (
				<Button
					icon={Send}
					label={t('publishSurvey.label')}
					onClick={() => confirmAndRun('publishSurvey')}
				/>
			)}
		</>
	)
}
