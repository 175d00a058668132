import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { cn } from '@core/design/cn'

import { Text } from './Text'

const MAX_DISPLAYED_COUNT = 99

interface CountBadgeProps {
	count: number
	className?: string
}

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, className }: CountBadgeProps): ReactElement | null {
	const { t } = useTranslation()
	if (count <= 0) return null
	return (
		<View
			accessible
			role='img'
			aria-label={t('unreadCount', { total: count })}
			className={cn(
				'min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5',
				className
			)}
		>
			<Text variant='caption' weight='bold' tone='onPrimary' maxFontSizeMultiplier={1.3}>
				{count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
			</Text>
		</View>
	)
}
