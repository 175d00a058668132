import { getChoseong } from 'es-hangul'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { containsPhrase } from '@core/text/search'
import { normalizeLine } from '@core/text/text'

import { ListRow } from './ListRow'
import { SearchField } from './SearchField'
import { Sheet, type SheetProps } from './Sheet'
import { Text } from './Text'

const MAX_OPTIONS_WITHOUT_SEARCH = 10

export interface Option<Value extends string = string> {
	value: Value
	label: string
	description?: string
}

export interface OptionSheetProps<Value extends string> extends Pick<
	SheetProps,
	'isOpen' | 'onClose' | 'title' | 'subtitle'
> {
	options: readonly Option<Value>[]
	value: Value | null
	onChange: (value: Value) => void
	/** Offers the search text as a value of its own. Only for `Value = string`. */
	allowsCustomValue?: boolean
}

function matchesSearch({ label, description = '' }: Option, searchText: string): boolean {
	return [label, description, getChoseong(label)].some(text => containsPhrase(text, searchText))
}

/** A single choice, which closes the sheet. A long list can be searched, by Hangul initial consonants too. */
export function OptionSheet<Value extends string>({
	options,
	value,
	onChange,
	allowsCustomValue = false,
	...sheetProps
}: OptionSheetProps<Value>): ReactElement {
	const { t } = useTranslation()
	const [inputText, setInputText] = useState('')
	const searchText = normalizeLine(inputText)
	const isSearchable = allowsCustomValue || options.length > MAX_OPTIONS_WITHOUT_SEARCH
	const matchingOptions = searchText
		? options.filter(option => matchesSearch(option, searchText))
		: options
	const hasCustomOption =
		allowsCustomValue &&
		searchText !== '' &&
		!options.some(option => option.label === searchText)

	function selectValue(selectedValue: Value): void {
		onChange(selectedValue)
		sheetProps.onClose()
	}

	return (
		<Sheet
			{...sheetProps}
			onClosed={() => setInputText('')}
			isFullHeight={isSearchable}
			header={
				isSearchable && (
					<SearchField
						value={inputText}
						onChangeText={setInputText}
						placeholder={allowsCustomValue ? t('picker.searchOrType') : t('search')}
					/>
				)
			}
			className='gap-0'
		>
			{matchingOptions.map(option => (
				<ListRow
					key={option.value}
					title={option.label}
					subtitle={option.description}
					accessibilityLabel={option.label}
					selectionRole='radio'
					isSelected={option.value === value}
					onPress={() => selectValue(option.value)}
				/>
			))}
			{hasCustomOption && (
				<ListRow
					title={t('picker.useCustom', { text: searchText })}
					icon={Plus}
					tone='primary'
					hasChevron={false}
					onPress={() => selectValue(searchText as Value)}
				/>
			)}
			{matchingOptions.length === 0 && !hasCustomOption && (
				<Text variant='secondary' tone='muted' className='py-8 text-center'>
					{t('picker.noMatches')}
				</Text>
			)}
		</Sheet>
	)
}
