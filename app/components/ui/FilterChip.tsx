import ChevronDown from 'lucide-react-native/icons/chevron-down'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from './Chip'
import { type Option, OptionSheet } from './OptionSheet'

interface FilterChipProps<Value extends string> {
	label: string
	options: readonly Option<Value>[]
	value: Value | null
	onChange: (value: Value | null) => void
}

/** Without a value it opens an `OptionSheet`. With one it shows the choice, and a tap clears it. */
export function FilterChip<Value extends string>({
	label,
	options,
	value,
	onChange
}: FilterChipProps<Value>): ReactElement {
	const { t } = useTranslation()
	const [isOpen, setIsOpen] = useState(false)
	const selectedOption = options.find(option => option.value === value)

	return (
		<>
			{selectedOption ? (
				<Chip
					isSelected
					label={selectedOption.label}
					accessibilityLabel={t('clearItem', { label: selectedOption.label })}
					trailingIcon={X}
					onPress={() => onChange(null)}
				/>
			) : (
				<Chip label={label} trailingIcon={ChevronDown} onPress={() => setIsOpen(true)} />
			)}
			<OptionSheet
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				title={label}
				options={options}
				value={value}
				onChange={onChange}
			/>
		</>
	)
}
