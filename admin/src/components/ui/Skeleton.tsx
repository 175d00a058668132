import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { cn } from '@core/design/cn'

/** A stack of `count` blocks, each sized by `className`. */
export function Skeleton({
	count = 1,
	className
}: {
	count?: number
	className: string
}): ReactElement {
	const { t } = useTranslation()
	return (
		<div role='status' aria-label={t('loading')} className='space-y-2.5'>
			{Array.from({ length: count }, (_, index) => (
				<div
					key={index}
					className={cn(
						'rounded-control bg-foreground-muted/12 motion-safe:animate-pulse',
						className
					)}
				/>
			))}
		</div>
	)
}
