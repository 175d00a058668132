import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactElement, useState } from 'react'

import { Chip, type IconComponent, type Option, OptionSheet } from '@/components/ui'

interface SelectChipProps<Value extends string> {
	title: string
	icon?: IconComponent
	options: Option<Value>[]
	value: Value
	onChange: (value: Value) => void
}

/** A choice that always has a value, unlike `FilterChip`, which a tap clears. */
export function SelectChip<Value extends string>({
	icon,
	...choice
}: SelectChipProps<Value>): ReactElement {
	const [isOpen, setIsOpen] = useState(false)
	const label =
		choice.options.find(option => option.value === choice.value)?.label ?? choice.title

	return (
		<>
			<Chip
				label={label}
				accessibilityLabel={`${choice.title}: ${label}`}
				icon={icon}
				trailingIcon={ChevronDown}
				onPress={() => setIsOpen(true)}
			/>
			<OptionSheet {...choice} isOpen={isOpen} onClose={() => setIsOpen(false)} />
		</>
	)
}
