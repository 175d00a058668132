import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui'

interface FactRowProps {
	label: string
	value: string
	/** A qualification of the value, such as its source. */
	note?: string
}

/** A label and its value, for a `RowGroup`. */
export function FactRow({ label, value, note }: FactRowProps): ReactElement {
	return (
		<View className='flex-row items-start gap-4 py-3'>
			<Text variant='secondary' tone='muted' className='max-w-[45%]'>
				{label}
			</Text>
			<View className='flex-1 items-end'>
				<Text variant='secondary' weight='semibold' selectable className='text-right'>
					{value}
				</Text>
				{!!note && (
					<Text variant='caption' tone='muted' className='text-right'>
						{note}
					</Text>
				)}
			</View>
		</View>
	)
}
