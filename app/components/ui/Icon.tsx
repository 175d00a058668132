import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import type { ColorToken } from '@core/design/colors'
import { TONE_TOKENS } from '@core/design/tones'

import { useTheme } from '@/hooks/useTheme'

import type { ContentTone } from './Text'

export type IconComponent = LucideIcon

const CONTENT_TOKENS: Record<ContentTone, ColorToken> = {
	...TONE_TOKENS,
	default: 'foreground',
	muted: 'foregroundMuted',
	onPrimary: 'onPrimary'
}

interface IconProps {
	icon: IconComponent
	size?: number
	tone?: ContentTone
	isFilled?: boolean
	/** Only for an icon whose meaning no adjacent text gives. */
	accessibilityLabel?: string
	className?: string
}

export function Icon({
	icon: Glyph,
	size = 20,
	tone = 'default',
	isFilled = false,
	accessibilityLabel,
	className
}: IconProps): ReactElement {
	const color = useTheme().colors[CONTENT_TOKENS[tone]]
	const hasLabel = accessibilityLabel !== undefined
	return (
		<View
			accessible={hasLabel}
			role={hasLabel ? 'img' : undefined}
			aria-label={accessibilityLabel}
			aria-hidden={!hasLabel}
			className={className}
		>
			<Glyph size={size} color={color} fill={isFilled ? color : 'none'} />
		</View>
	)
}

export function Spinner({
	tone = 'primary',
	className
}: Pick<IconProps, 'tone' | 'className'>): ReactElement {
	const { t } = useTranslation()
	const color = useTheme().colors[CONTENT_TOKENS[tone]]
	return (
		<ActivityIndicator accessibilityLabel={t('loading')} color={color} className={className} />
	)
}
