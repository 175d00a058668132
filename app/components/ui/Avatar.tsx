import { Image, type ImageSource } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { cn } from '@core/design/cn'
import { getInitials } from '@core/design/initials'
import { TONE_TINT_CLASSES, type Tone, getSeededTone } from '@core/design/tones'

import { Icon, type IconComponent } from './Icon'
import { Text } from './Text'

const MIN_FONT_SIZE = 10

export interface AvatarProps {
	name?: string
	/** Selects the tone. Pass an id, so that the colour survives a rename. The default is `name`. */
	seed?: string
	tone?: Tone
	/** In place of the initials. */
	icon?: IconComponent
	/** Covers the initials once it has loaded. */
	source?: ImageSource | null
	/** The diameter in points. */
	size?: number
	className?: string
}

/** Decorative: show the name as text beside it. */
export function Avatar({
	name = '',
	seed = name,
	tone = getSeededTone(seed),
	icon,
	source,
	size = 48,
	className
}: AvatarProps): ReactElement {
	const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * 0.32))
	return (
		<View
			aria-hidden
			className={cn(
				'items-center justify-center overflow-hidden rounded-full',
				TONE_TINT_CLASSES[tone],
				className
			)}
			style={{ width: size, height: size }}
		>
			{icon ? (
				<Icon icon={icon} size={Math.round(size * 0.46)} tone={tone} />
			) : (
				<Text
					weight='bold'
					tone={tone}
					allowFontScaling={false}
					style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
				>
					{getInitials(name)}
				</Text>
			)}
			{source && (
				<Image
					source={source}
					recyclingKey={seed}
					accessibilityLabel=''
					style={StyleSheet.absoluteFill}
				/>
			)}
		</View>
	)
}
