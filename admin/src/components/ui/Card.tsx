import type { ComponentProps, ReactElement } from 'react'

import { cn } from '@core/design/cn'

export function Card({ className, ...props }: ComponentProps<'div'>): ReactElement {
	return <div className={cn('rounded-card border bg-surface p-5', className)} {...props} />
}
