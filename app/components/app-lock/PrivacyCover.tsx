import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Gradient, LogoMark, Wordmark } from '@/components/ui'

export function PrivacyCover(): ReactElement {
	return (
		<View className='flex-1 items-center justify-center gap-4 bg-background'>
			<Gradient />
			<LogoMark size={88} />
			<Wordmark size='lg' />
		</View>
	)
}
