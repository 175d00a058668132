import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactElement, useState } from 'react'

import { OptionSheet, type OptionSheetProps } from './OptionSheet'
import { type PickerBaseProps, PickerTrigger } from './PickerTrigger'

export type PickerFieldProps<Value extends string> = PickerBaseProps &
	Pick<OptionSheetProps<Value>, 'options' | 'value' | 'onChange' | 'allowsCustomValue'>

export function PickerField<Value extends string>({
	options,
	value,
	onChange,
	allowsCustomValue,
	...triggerProps
}: PickerFieldProps<Value>): ReactElement {
	const [isOpen, setIsOpen] = useState(false)
	const valueText = options.find(option => option.value === value)?.label ?? value
	return (
		<>
			<PickerTrigger
				{...triggerProps}
				valueText={valueText}
				icon={ChevronDown}
				onPress={() => setIsOpen(true)}
			/>
			<OptionSheet
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				title={triggerProps.label}
				options={options}
				value={value}
				onChange={onChange}
				allowsCustomValue={allowsCustomValue}
			/>
		</>
	)
}
