import type { ReactElement } from 'react'

import { EventRowsSkeleton } from '@/components/calendar/EventRowsSkeleton'
import { Card, Skeleton } from '@/components/ui'

export function EventSkeleton(): ReactElement {
	return (
		<EventRowsSkeleton>
			<Card className='gap-4'>
				<Skeleton className='h-14 w-14 rounded-card' />
				<Skeleton className='h-5 w-3/4' />
			</Card>
		</EventRowsSkeleton>
	)
}
