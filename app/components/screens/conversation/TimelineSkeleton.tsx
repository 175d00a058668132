import type { ReactElement } from 'react'

import { Skeleton, SkeletonGroup, cn } from '@/components/ui'

const BUBBLE_CLASSES = [
	'h-11 w-1/2',
	'h-14 w-2/3 self-end',
	'h-14 w-3/5',
	'h-11 w-2/5',
	'h-11 w-1/2 self-end',
	'h-14 w-2/3'
]

export function TimelineSkeleton(): ReactElement {
	return (
		<SkeletonGroup className='gap-2.5'>
			{BUBBLE_CLASSES.map(classes => (
				<Skeleton key={classes} className={cn('rounded-card', classes)} />
			))}
		</SkeletonGroup>
	)
}
