import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, type IconComponent, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'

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
