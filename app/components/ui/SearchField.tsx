import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { cn } from '@core/design/cn'

import { getFieldBoxClasses } from './Field'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Input, type InputProps } from './Input'

interface SearchFieldProps extends InputProps {
	value: string
	onChangeText: (text: string) => void
	/** Also the field's accessible name. */
	placeholder: string
}

export function SearchField({ className, ...inputProps }: SearchFieldProps): ReactElement {
	const { t } = useTranslation()
	return (
		<View className={cn(getFieldBoxClasses(), 'pl-3.5', className)}>
			<Icon icon={Search} size={18} tone='muted' />
			<Input
				role='searchbox'
				aria-label={inputProps.placeholder}
				autoCapitalize='none'
				autoCorrect={false}
				enterKeyHint='search'
				className='flex-1 self-stretch px-2 py-3'
				{...inputProps}
			/>
			{inputProps.value !== '' && (
				<IconButton
					icon={X}
					variant='plain'
					tone='muted'
					accessibilityLabel={t('clear')}
					onPress={() => inputProps.onChangeText('')}
				/>
			)}
		</View>
	)
}
