import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useFormat } from '@core/hooks/useFormat'

import { Icon, type IconComponent, Text } from '@/components/ui'

interface IconCountProps {
	icon: IconComponent
	count: number
	accessibilityLabel: string
}

export function IconCount({ icon, count, accessibilityLabel }: IconCountProps): ReactElement {
	const { formatNumber } = useFormat()
	return (
		<View className='flex-row items-center gap-1'>
			<Icon icon={icon} size={15} tone='muted' />
			<Text aria-label={accessibilityLabel} variant='label' weight='regular' tone='muted'>
				{formatNumber(count)}
			</Text>
		</View>
	)
}
