import { type ReactElement, type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
	cancelAnimation,
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming
} from 'react-native-reanimated'

import { cn } from '@core/design/cn'

import { Card } from './Card'

const PULSE_DURATION_MS = 800

/** One placeholder block. Size it with classes: `h-4 w-1/2`. */
export function Skeleton({ className }: { className: string }): ReactElement {
	return <View className={cn('rounded-md bg-foreground-muted/12', className)} />
}

/** Pulses the blocks inside it and announces "Loading" once. */
export function SkeletonGroup({
	children,
	className
}: {
	children: ReactNode
	className?: string
}): ReactElement {
	const { t } = useTranslation()
	const opacity = useSharedValue(1)
	const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

	useEffect(() => {
		opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true))
		return () => cancelAnimation(opacity)
	}, [opacity])

	return (
		<Animated.View style={pulseStyle}>
			<View accessible role='progressbar' aria-label={t('loading')} className={className}>
				{children}
			</View>
		</Animated.View>
	)
}

interface ListSkeletonProps {
	count?: number
	className?: string
}

/** Avatar rows, with no side padding. */
export function RowsSkeleton({ count = 7, className }: ListSkeletonProps): ReactElement {
	return (
		<SkeletonGroup className={className}>
			{Array.from({ length: count }, (_, index) => (
				<View key={index} className='flex-row items-center gap-3 py-3'>
					<Skeleton className='h-12 w-12 rounded-full' />
					<View className='flex-1 gap-2.5'>
						<Skeleton className='h-3.5 w-1/2' />
						<Skeleton className='h-3 w-4/5' />
					</View>
				</View>
			))}
		</SkeletonGroup>
	)
}

/** Cards, with no side padding. */
export function CardsSkeleton({ count = 4, className }: ListSkeletonProps): ReactElement {
	return (
		<SkeletonGroup className={cn('gap-2.5', className)}>
			{Array.from({ length: count }, (_, index) => (
				<Card key={index} className='gap-2.5'>
					<View className='flex-row items-center gap-3'>
						<Skeleton className='h-7 w-7 rounded-full' />
						<Skeleton className='h-3 w-24' />
					</View>
					<Skeleton className='h-4 w-3/4' />
					<Skeleton className='h-3 w-11/12' />
				</Card>
			))}
		</SkeletonGroup>
	)
}

/** Labelled fields, with no side padding. */
export function FieldsSkeleton({ count = 4, className }: ListSkeletonProps): ReactElement {
	return (
		<SkeletonGroup className={cn('gap-4', className)}>
			{Array.from({ length: count }, (_, index) => (
				<View key={index} className='gap-2.5'>
					<Skeleton className='h-3.5 w-24' />
					<Skeleton className='h-12 rounded-control' />
				</View>
			))}
		</SkeletonGroup>
	)
}
