import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { cn } from '@core/design/cn'

import { Field, type FieldProps, getFieldBoxClasses } from './Field'
import { Icon, type IconComponent } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface PickerBaseProps extends FieldProps {
	placeholder?: string
	/** Shows a clear button while there is a value. */
	onClear?: () => void
	disabled?: boolean
}

interface PickerTriggerProps extends PickerBaseProps {
	valueText: string | null
	icon: IconComponent
	onPress: () => void
}

/** A field that shows a picked value and opens its picker. */
export function PickerTrigger({
	valueText,
	icon,
	onPress,
	placeholder,
	onClear,
	disabled,
	...fieldProps
}: PickerTriggerProps): ReactElement {
	const { t } = useTranslation()
	const isClearable = !!valueText && !!onClear && !disabled
	return (
		<Field {...fieldProps}>
			<View
				className={cn(
					getFieldBoxClasses({ state: fieldProps.error ? 'invalid' : 'idle' }),
					disabled && 'opacity-60'
				)}
			>
				<Touchable
					aria-label={fieldProps.label}
					accessibilityValue={{ text: valueText ?? '' }}
					disabled={disabled}
					onPress={onPress}
					className={cn(
						'flex-1 flex-row items-center gap-2 self-stretch py-3 pl-4',
						!isClearable && 'pr-3.5'
					)}
				>
					<Text tone={valueText ? 'default' : 'muted'} className='flex-1'>
						{valueText || (placeholder ?? t('select'))}
					</Text>
					{!isClearable && <Icon icon={icon} size={18} tone='muted' />}
				</Touchable>
				{isClearable && (
					<IconButton
						icon={X}
						variant='plain'
						tone='muted'
						accessibilityLabel={t('clearItem', { label: fieldProps.label })}
						onPress={onClear}
					/>
				)}
			</View>
		</Field>
	)
}
