import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@core/design/cn'
import { TONE_TINT_CLASSES, type Tone } from '@core/design/tones'

import type { Action } from './Button'
import { Icon, type IconComponent } from './Icon'
import { Text } from './Text'
import { TextButton } from './TextButton'

interface NoticeProps {
	message: string
	title?: string
	tone?: Tone
	icon?: IconComponent
	action?: Action
	className?: string
}

/** A tinted box that explains or warns. The `danger` tone is an alert to screen readers. */
export function Notice({
	message,
	title,
	tone = 'info',
	icon,
	action,
	className
}: NoticeProps): ReactElement {
	const defaultIcon = tone === 'danger' || tone === 'warning' ? CircleAlert : Info
	return (
		<View
			className={cn(
				'flex-row gap-2 rounded-control px-3 py-2.5',
				title || action ? 'items-start' : 'items-center',
				TONE_TINT_CLASSES[tone],
				className
			)}
		>
			<Icon icon={icon ?? defaultIcon} size={16} tone={tone} className='py-px' />
			<View className='flex-1 items-start gap-0.5'>
				{!!title && (
					<Text variant='label' tone={tone}>
						{title}
					</Text>
				)}
				<Text
					role={tone === 'danger' ? 'alert' : undefined}
					variant='label'
					weight='regular'
					tone={tone}
					className='max-w-full'
				>
					{message}
				</Text>
				{action && <TextButton {...action} tone={tone} className='-mb-2.5 -mt-1.5' />}
			</View>
		</View>
	)
}
