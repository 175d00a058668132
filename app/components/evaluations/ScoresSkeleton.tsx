import type { ReactElement } from 'react'
import { View } from 'react-native'

import { SCORE_CATEGORIES } from '@core/evaluations/scores'

import { Card, Skeleton, SkeletonGroup } from '@/components/ui'

export function ScoresSkeleton(): ReactElement {
	return (
		<SkeletonGroup className='gap-3'>
			<Card className='flex-row items-center gap-3'>
				<Skeleton className='h-11 w-16' />
				<Skeleton className='h-4 w-1/2' />
			</Card>
			<Card className='gap-6'>
				{SCORE_CATEGORIES.map(category => (
					<View key={category} className='gap-2.5'>
						<Skeleton className='h-4 w-1/3' />
						<Skeleton className='h-1.5 w-full' />
					</View>
				))}
			</Card>
		</SkeletonGroup>
	)
}
