import type { ReactElement } from 'react'

import { useFormat } from '@core/hooks/useFormat'

import { Text } from './Text'

export function CharacterCounter({ count, limit }: { count: number; limit: number }): ReactElement {
	const { formatNumber } = useFormat()
	const isOverLimit = count > limit
	return (
		<Text
			variant='caption'
			tone={isOverLimit ? 'danger' : 'muted'}
			weight={isOverLimit ? 'bold' : 'regular'}
			className='ml-auto'
		>
			{`${formatNumber(count)} / ${formatNumber(limit)}`}
		</Text>
	)
}
