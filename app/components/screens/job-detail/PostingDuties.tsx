import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Card, Text } from '@/components/ui'

const BULLET_PREFIX = /^[•·*-]\s+/

/** Plain text. A line that starts with a bullet wraps under its first word. */
export function PostingDuties({ body }: { body: string }): ReactElement {
	return (
		<Card className='gap-1.5'>
			{body.split('\n').map((line, index) => (
				<View key={index} className='flex-row gap-2'>
					{BULLET_PREFIX.test(line) && (
						<Text aria-hidden tone='primary'>
							•
						</Text>
					)}
					{line !== '' && (
						<Text selectable className='flex-1'>
							{line.replace(BULLET_PREFIX, '')}
						</Text>
					)}
				</View>
			))}
		</Card>
	)
}
