import { ClipboardList, Plus } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Link } from 'react-router'

import { usePagedQuery } from '@core/hooks/usePagedQuery'

import { EmptyState, PageFrame, PagedTable, getButtonClasses } from '@admin/components/ui'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'

import { useSurveyColumns } from './useSurveyColumns'

export function SurveyList(): ReactElement {
	const { t } = useTranslation(['consoleSurveys', 'console', 'surveys'])
	const { callApi } = useConsoleServices()
	const columns = useSurveyColumns()
	const query = usePagedQuery({
		queryKey: ['listSurveys'],
		fetchPage: cursor => callApi('listSurveys', { cursor })
	})
	const createLink = (
		<Link to='/surveys/new' className={getButtonClasses()}>
			<Plus size={18} />
			{t('create')}
		</Link>
	)

	return (
		<PageFrame title={t('console:pages.surveys')} actions={createLink}>
			<PagedTable
				label={t('console:pages.surveys')}
				query={query}
				empty={
					<EmptyState
						icon={ClipboardList}
						title={t('emptyTitle')}
						message={t('emptyMessage')}
						action={createLink}
					/>
				}
				columns={[
					{
						header: t('fields.title'),
						renderCell: ({ id, title, questions }) => (
							<>
								<Link
									to={`/surveys/${id}`}
									className='font-semibold text-primary-text hover:underline'
								>
									{title}
								</Link>
								<p className='text-caption text-foreground-muted'>
									{t('surveys:questionCount', { count: questions.length })}
								</p>
							</>
						)
					},
					...columns
				]}
			/>
		</PageFrame>
	)
}
