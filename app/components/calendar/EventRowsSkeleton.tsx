import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { RowGroup, Skeleton, SkeletonGroup } from '@/components/ui'

const ROW_KEYS = [1, 2, 3]

/** `children` are drawn above the rows. */
export function EventRowsSkeleton({ children }: { children?: ReactNode }): ReactElement {
	return (
		<SkeletonGroup className='gap-3'>
			{children}
			<RowGroup>
				{ROW_KEYS.map(key => (
					<View key={key} className='flex-row items-center gap-3 py-2.5'>
						<Skeleton className='h-[42px] w-[42px] rounded-control' />
						<View className='flex-1 gap-2'>
							<Skeleton className='h-3.5 w-3/5' />
							<Skeleton className='h-3 w-2/5' />
						</View>
					</View>
				))}
			</RowGroup>
		</SkeletonGroup>
	)
}
