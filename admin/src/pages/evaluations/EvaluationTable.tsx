import { Pencil, SearchX } from 'lucide-react'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { HospitalEvaluation } from '@core/evaluations/evaluation'
import { useDebouncedValue } from '@core/hooks/useDebouncedValue'
import { usePagedQuery } from '@core/hooks/usePagedQuery'
import { useSpecialtyOptions } from '@core/hooks/useSpecialtyOptions'
import type { Specialty } from '@core/reference/specialties'

import { EmptyState, IconButton, PagedTable, SearchField, Select } from '@admin/components/ui'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'

import { EvaluationDialog } from './EvaluationDialog'
import { useEvaluationColumns } from './useEvaluationColumns'

/** `years` is not empty. */
export function EvaluationTable({ years }: { years: number[] }): ReactElement {
	const { t } = useTranslation(['consoleEvaluations', 'console', 'evaluations', 'specialties'])
	const { callApi } = useConsoleServices()
	const columns = useEvaluationColumns()
	const specialtyOptions = useSpecialtyOptions()
	const [selectedYear, setSelectedYear] = useState<number | null>(null)
	const [specialty, setSpecialty] = useState<Specialty | null>(null)
	const [searchText, setSearchText] = useState('')
	const [editedRow, setEditedRow] = useState<HospitalEvaluation | null>(null)

	const year = years.find(candidate => candidate === selectedYear) ?? Math.max(...years)
	const filter = { year, specialty, searchText: useDebouncedValue(searchText) }
	const query = usePagedQuery({
		queryKey: ['listEvaluations', filter],
		fetchPage: cursor => callApi('listEvaluations', { ...filter, cursor })
	})

	return (
		<>
			<div className='flex flex-wrap gap-3'>
				<SearchField
					label={t('evaluations:searchHospitals')}
					value={searchText}
					onChange={setSearchText}
					className='w-72'
				/>
				<Select
					isLabelHidden
					label={t('columns.year')}
					options={years.map(value => ({ value, label: String(value) }))}
					value={year}
					onChange={setSelectedYear}
				/>
				<Select<Specialty | null>
					isLabelHidden
					label={t('columns.specialty')}
					options={[{ value: null, label: t('allSpecialties') }, ...specialtyOptions]}
					value={specialty}
					onChange={setSpecialty}
				/>
			</div>
			<PagedTable<HospitalEvaluation>
				label={t('console:pages.evaluations')}
				query={query}
				empty={<EmptyState icon={SearchX} title={t('evaluations:noMatchTitle')} />}
				columns={[
					...columns,
					{
						header: t('console:actions'),
						isHeaderHidden: true,
						renderCell: row => (
							<IconButton
								icon={Pencil}
								label={t('editRow', {
									hospitalName: row.hospitalName,
									specialty: t(`specialties:${row.specialty}`)
								})}
								onClick={() => setEditedRow(row)}
							/>
						)
					}
				]}
			/>
			{editedRow && (
				<EvaluationDialog evaluation={editedRow} onClose={() => setEditedRow(null)} />
			)}
		</>
	)
}
