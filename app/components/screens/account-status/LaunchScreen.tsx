import type { ReactElement } from 'react'
import { View } from 'react-native'

import { LogoMark, Spinner } from '@/components/ui'

export function LaunchScreen(): ReactElement {
	return (
		<View className='flex-1 items-center justify-center bg-background'>
			<LogoMark size={88} />
			<Spinner className='absolute bottom-1/4' />
		</View>
	)
}
