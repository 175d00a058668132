import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView, Skeleton } from '@admin/components/ui'
import { useApiQuery } from '@admin/hooks/useApiQuery'

interface TextAnswersProps {
	surveyId: string
	questionId: string
	respondentCount: number
}

/** The answers on the first page of responses. */
export function TextAnswers({
	surveyId,
	questionId,
	respondentCount
}: TextAnswersProps): ReactElement {
	const { t } = useTranslation('consoleSurveys')
	const query = useApiQuery('listSurveyResponses', { surveyId })

	return (
		<QueryView query={query} skeleton={<Skeleton count={3} className='h-10' />}>
			{({ items }) => {
				const responses = items.filter(({ answers }) => questionId in answers)
				return (
					<>
						{/* Focusable, so that it scrolls from the keyboard. */}
						<ul tabIndex={0} className='max-h-80 space-y-2 overflow-y-auto'>
							{responses.map(({ id, answers }) => (
								<li
									key={id}
									className='whitespace-pre-line break-words rounded-control bg-background px-3 py-2.5 text-secondary'
								>
									{answers[questionId]}
								</li>
							))}
						</ul>
						{responses.length < respondentCount && (
							<p className='text-caption text-foreground-muted'>
								{t('results.moreInExport')}
							</p>
						)}
					</>
				)
			}}
		</QueryView>
	)
}
