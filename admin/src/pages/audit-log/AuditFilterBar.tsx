import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useLanguage } from '@core/hooks/useLanguage'
import { type AuditEntryView, type AuditFilters, auditFiltersSchema } from '@core/members/audit-log'
import { getDisplayName } from '@core/members/member'

import { Button, Field, INPUT_CLASSES, Select } from '@admin/components/ui'
import { useApiQuery } from '@admin/hooks/useApiQuery'

import { ACTION_LABELS, getActionLabel } from './action-labels'

export const NO_FILTERS = auditFiltersSchema.parse({})

const DATE_FILTER_NAMES = ['startDate', 'endDate'] as const

interface AuditFilterBarProps {
	filters: AuditFilters
	/** The listed entries, which add former moderators to the choices. */
	entries: AuditEntryView[]
	onChange(filters: AuditFilters): void
}

export function AuditFilterBar({ filters, entries, onChange }: AuditFilterBarProps): ReactElement {
	const { t } = useTranslation(['consoleAuditLog', 'common'])
	const language = useLanguage()
	const moderators =
		useApiQuery('searchMembers', { query: '', filter: 'moderators' }).data?.items ?? []
	const moderatorNames = new Map(
		moderators.map(moderator => [moderator.id, getDisplayName(moderator)])
	)
	for (const { moderatorId, moderatorName } of entries) {
		if (moderatorName) moderatorNames.set(moderatorId, moderatorName)
	}
	const allOption = { value: null, label: t('common:all') }

	return (
		<>
			<Select
				label={t('action')}
				options={[
					allOption,
					...Object.keys(ACTION_LABELS).map(value => ({
						value,
						label: getActionLabel(value, language)
					}))
				]}
				value={filters.action}
				onChange={action => onChange({ ...filters, action })}
				className='w-72'
			/>
			<Select
				label={t('moderator')}
				options={[
					allOption,
					...[...moderatorNames].map(([value, label]) => ({ value, label }))
				]}
				value={filters.moderatorId}
				onChange={moderatorId => onChange({ ...filters, moderatorId })}
				className='w-52'
			/>
			{DATE_FILTER_NAMES.map(name => (
				<Field key={name} label={t(name)} className='w-44'>
					{attributes => (
						<input
							type='date'
							max='9999-12-31'
							{...attributes}
							value={filters[name] ?? ''}
							onChange={event =>
								onChange({ ...filters, [name]: event.target.value || null })
							}
							className={INPUT_CLASSES}
						/>
					)}
				</Field>
			))}
			{Object.values(filters).some(Boolean) && (
				<Button
					variant='ghost'
					label={t('clearFilters')}
					onClick={() => onChange(NO_FILTERS)}
				/>
			)}
		</>
	)
}
