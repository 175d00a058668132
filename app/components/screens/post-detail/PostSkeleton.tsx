import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Skeleton, SkeletonGroup } from '@/components/ui'

export function PostSkeleton(): ReactElement {
	return (
		<SkeletonGroup className='gap-3'>
			<View className='flex-row items-center gap-3'>
				<Skeleton className='h-10 w-10 rounded-full' />
				<Skeleton className='h-3.5 w-24' />
			</View>
			<Skeleton className='my-1 h-6 w-4/5' />
			<Skeleton className='h-3.5 w-full' />
			<Skeleton className='h-3.5 w-full' />
			<Skeleton className='h-3.5 w-2/3' />
			<View className='mt-1 flex-row gap-2'>
				<Skeleton className='h-[34px] w-16 rounded-full' />
				<Skeleton className='h-[34px] w-16 rounded-full' />
			</View>
		</SkeletonGroup>
	)
}
