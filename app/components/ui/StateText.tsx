import type { ReactElement } from 'react'

import { Text } from './Text'

interface StateTextProps {
	title: string
	titleVariant: 'headline' | 'display'
	message?: string
}

/** The centred title and message below a state's icon. */
export function StateText({ title, titleVariant, message }: StateTextProps): ReactElement {
	return (
		<>
			<Text role='heading' variant={titleVariant} className='text-center'>
				{title}
			</Text>
			{!!message && (
				<Text variant='secondary' tone='muted' className='text-center'>
					{message}
				</Text>
			)}
		</>
	)
}
