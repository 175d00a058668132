import type { ReactElement } from 'react'

import { Skeleton } from '@admin/components/ui'

export function DetailSkeleton(): ReactElement {
	return (
		<div className='p-6'>
			<Skeleton count={3} className='h-14 first:h-12 first:w-1/3 last:h-96' />
		</div>
	)
}
