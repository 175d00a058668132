import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import { type ReactElement, useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { cn } from '@core/design/cn'

import { type ToastContent, useOverlayStore } from '@/store/overlay.store'

import { Appear } from './Appear'
import { Card } from './Card'
import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'

const TOAST_KINDS = {
	success: { icon: Check, durationMs: 3000 },
	info: { icon: Info, durationMs: 4000 },
	danger: { icon: CircleAlert, durationMs: 6000 }
}

/** Keeps the header's buttons reachable. */
const HEADER_CLEARANCE = 68

/** The toast behind `useToast`. Without `onPress`, touches pass through it. */
export function Toast({ content }: { content: ToastContent }): ReactElement {
	const insets = useSafeAreaInsets()
	const setToast = useOverlayStore(state => state.setToast)
	const { tone, title, detail, onPress } = content

	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(content.title)
		const timer = setTimeout(() => setToast(null), TOAST_KINDS[content.tone].durationMs)
		return () => clearTimeout(timer)
	}, [content, setToast])

	function handlePress(): void {
		setToast(null)
		onPress?.()
	}

	return (
		<View
			className={cn('absolute left-4 right-4', !onPress && 'pointer-events-none')}
			style={{ top: insets.top + HEADER_CLEARANCE }}
		>
			<Appear>
				<Card
					onPress={onPress && handlePress}
					className='flex-row items-center gap-3 bg-surface-elevated p-2.5 shadow-lg'
				>
					<IconTile icon={TOAST_KINDS[tone].icon} tone={tone} size='sm' />
					<View className='flex-1'>
						<Text variant='secondary' weight='semibold'>
							{title}
						</Text>
						{!!detail && (
							<Text variant='caption' tone='muted' numberOfLines={2}>
								{detail}
							</Text>
						)}
					</View>
					{onPress && <Icon icon={ChevronRight} size={18} tone='muted' />}
				</Card>
			</Appear>
		</View>
	)
}
