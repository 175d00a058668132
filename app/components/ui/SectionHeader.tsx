import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@core/design/cn'

import type { Action } from './Button'
import { Text } from './Text'
import { TextButton } from './TextButton'

interface SectionHeaderProps {
	label: string
	action?: Action
	className?: string
}

export function SectionHeader({ label, action, className }: SectionHeaderProps): ReactElement {
	return (
		<View className={cn('min-h-6 flex-row items-center gap-3', className)}>
			<Text role='heading' variant='overline' tone='muted' className='flex-1'>
				{label}
			</Text>
			{action && <TextButton {...action} className='-my-2.5 items-end' />}
		</View>
	)
}
