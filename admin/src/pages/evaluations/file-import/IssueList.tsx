import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { truncateText } from '@core/text/text'

import { Notice, Table } from '@admin/components/ui'

import type { ImportIssue, RowLocation } from './import-issue'

const MAX_LISTED_ISSUE_COUNT = 100
const MAX_VALUE_LENGTH = 40

function formatLocation({ sheetName, rowNumber }: Partial<RowLocation> = {}): string {
	return sheetName ? `${rowNumber} (${sheetName})` : String(rowNumber)
}

export function IssueList({ issues }: { issues: ImportIssue[] }): ReactElement {
	const { t } = useTranslation('consoleEvaluations')
	const [firstIssue] = issues

	function describeIssue({ code, limit, otherRow }: ImportIssue): string {
		return t(`issues.${code}`, { limit: limit ?? 0, otherRow: formatLocation(otherRow) })
	}

	if (firstIssue && firstIssue.rowNumber === undefined) {
		return <Notice tone='danger' message={describeIssue(firstIssue)} />
	}

	return (
		<>
			<Notice tone='danger' message={t('import.issueCount', { count: issues.length })} />
			<Table<ImportIssue & { id: number }>
				label={t('import.issues')}
				rows={issues
					.slice(0, MAX_LISTED_ISSUE_COUNT)
					.map((issue, id) => ({ ...issue, id }))}
				columns={[
					{
						header: t('import.row'),
						className: 'tabular-nums',
						renderCell: formatLocation
					},
					{
						header: t('import.column'),
						renderCell: ({ columns = [] }) =>
							columns.map(column => t(`columns.${column}`)).join(', ')
					},
					{
						header: t('import.value'),
						renderCell: ({ value = '' }) => truncateText(value, MAX_VALUE_LENGTH)
					},
					{ header: t('import.problem'), renderCell: describeIssue }
				]}
			/>
			{issues.length > MAX_LISTED_ISSUE_COUNT && (
				<p className='text-caption text-foreground-muted'>
					{t('import.truncated', { total: MAX_LISTED_ISSUE_COUNT })}
				</p>
			)}
		</>
	)
}
