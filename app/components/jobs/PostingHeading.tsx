import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Text, cn } from '@/components/ui'

import { HospitalTile } from './HospitalTile'

interface PostingHeadingProps {
	title: string
	hospitalName: string
	/** Defaults to `hospitalName`. */
	subtitle?: string
	trailing?: ReactNode
	className?: string
}

export function PostingHeading({
	title,
	hospitalName,
	subtitle = hospitalName,
	trailing,
	className
}: PostingHeadingProps): ReactElement {
	return (
		<View className={cn('flex-row items-center gap-3', className)}>
			<HospitalTile hospitalName={hospitalName} />
			<View className='flex-1 gap-0.5'>
				<Text variant='headline' numberOfLines={3}>
					{title}
				</Text>
				<Text variant='caption' tone='muted' numberOfLines={3}>
					{subtitle}
				</Text>
			</View>
			{trailing}
		</View>
	)
}
