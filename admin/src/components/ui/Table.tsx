import type { ReactElement, ReactNode } from 'react'

import { cn } from '@core/design/cn'
import type { PagedQuery } from '@core/hooks/usePagedQuery'

import { Card } from './Card'
import { PagedView } from './PagedView'
import { Skeleton } from './Skeleton'

export interface Column<Row> {
	header: string
	/** Keeps the header for screen readers only, as for a column of buttons. */
	isHeaderHidden?: boolean
	/** Applied to the header and the cells: a width or an alignment. */
	className?: string
	renderCell(row: Row): ReactNode
}

interface TableProps<Row> {
	/** For screen readers. */
	label: string
	columns: Column<Row>[]
	rows: Row[]
}

export function Table<Row extends { id: string | number }>({
	label,
	columns,
	rows
}: TableProps<Row>): ReactElement {
	return (
		// Focusable, so that a wide table scrolls from the keyboard.
		<Card tabIndex={0} className='relative overflow-x-auto p-0'>
			<table aria-label={label} className='w-full text-left text-secondary'>
				<thead>
					<tr>
						{columns.map(({ header, isHeaderHidden, className }) => (
							<th
								key={header}
								scope='col'
								className={cn(
									className,
									'whitespace-nowrap px-4 py-3 text-caption font-semibold text-foreground-muted'
								)}
							>
								<span className={cn(isHeaderHidden && 'sr-only')}>{header}</span>
							</th>
						))}
					</tr>
				</thead>
				<tbody>
					{rows.map(row => (
						<tr key={row.id} className='border-t'>
							{columns.map(({ header, className, renderCell }) => (
								<td key={header} className={cn('px-4 py-3', className)}>
									{renderCell(row)}
								</td>
							))}
						</tr>
					))}
				</tbody>
			</table>
		</Card>
	)
}

interface PagedTableProps<Row> extends Omit<TableProps<Row>, 'rows'> {
	query: PagedQuery<Row>
	empty: ReactNode
}

export function PagedTable<Row extends { id: string }>({
	query,
	empty,
	...tableProps
}: PagedTableProps<Row>): ReactElement {
	return (
		<PagedView
			query={query}
			skeleton={
				<Card>
					<Skeleton count={7} className='h-11' />
				</Card>
			}
			empty={<Card>{empty}</Card>}
		>
			{rows => <Table {...tableProps} rows={rows} />}
		</PagedView>
	)
}
