import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Card, Skeleton, SkeletonGroup } from '@/components/ui'

const CARD_KEYS = [1, 2, 3, 4]

export function PostingsSkeleton(): ReactElement {
	return (
		<SkeletonGroup className='gap-2.5'>
			{CARD_KEYS.map(key => (
				<Card key={key} className='gap-3'>
					<View className='flex-row items-center gap-3'>
						<Skeleton className='h-[42px] w-[42px] rounded-control' />
						<View className='flex-1 gap-2'>
							<Skeleton className='h-4 w-3/5' />
							<Skeleton className='h-3 w-2/5' />
						</View>
					</View>
					<Skeleton className='h-5 w-2/3' />
					<Skeleton className='h-4 w-1/3' />
				</Card>
			))}
		</SkeletonGroup>
	)
}
