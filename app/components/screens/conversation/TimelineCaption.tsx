import type { ReactElement } from 'react'

import { Text } from '@/components/ui'

export function TimelineCaption({ text }: { text: string }): ReactElement {
	return (
		<Text variant='caption' tone='muted' className='px-8 pb-0.5 pt-3 text-center'>
			{text}
		</Text>
	)
}
