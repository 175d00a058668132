import { Children, Fragment, type ReactElement, type ReactNode, isValidElement } from 'react'

import { cn } from '@core/design/cn'

import { Card } from './Card'
import { Divider } from './Divider'

interface RowGroupProps {
	children: ReactNode
	className?: string
}

/** A card with a divider between its direct children. */
export function RowGroup({ children, className }: RowGroupProps): ReactElement {
	const rows = Children.toArray(children).filter(isValidElement)
	return (
		<Card className={cn('py-1', className)}>
			{rows.map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <Divider />}
					{row}
				</Fragment>
			))}
		</Card>
	)
}
