import { openURL } from 'expo-linking'
import { tokenize } from 'linkifyjs'
import type { ReactElement } from 'react'

import { Text } from '@/components/ui'
import { useToast } from '@/hooks/useToast'

const WEB_URL_PATTERN = /^https?:\/\//i

export function LinkedText({
	text,
	isOnPrimary
}: {
	text: string
	isOnPrimary: boolean
}): ReactElement {
	const { showError } = useToast()

	return (
		<Text tone={isOnPrimary ? 'onPrimary' : 'default'}>
			{tokenize(text).map((token, index) => {
				const url = token.isLink ? token.toHref('https') : ''
				if (!WEB_URL_PATTERN.test(url)) return token.toString()
				return (
					<Text
						key={index}
						role='link'
						tone={isOnPrimary ? 'onPrimary' : 'primary'}
						className='underline'
						onPress={() => openURL(url).catch(showError)}
					>
						{token.toString()}
					</Text>
				)
			})}
		</Text>
	)
}
