import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { countCharacters } from '@core/text/text'

import type { PressHandler } from '@/hooks/usePendingPress'

import { CharacterCounter } from './CharacterCounter'
import { FieldError } from './Field'
import { IconButton } from './IconButton'
import { Input, type InputProps } from './Input'
import { KeyboardSpacer } from './KeyboardSpacer'

/** The counter appears at this fraction of the limit. */
const COUNTER_THRESHOLD = 0.9

interface ComposerBarProps extends Omit<InputProps, 'className'> {
	value: string
	onChangeText: (text: string) => void
	/** Also the input's accessible name. */
	placeholder: string
	onSend: PressHandler
	/** The default is that `value` is not blank. Text over `characterLimit` can never be sent. */
	canSend?: boolean
	characterLimit?: number
	/** Before the input, such as an `IconButton`. */
	leading?: ReactNode
	/** Above the input, such as a reply preview or attachments. */
	header?: ReactNode
}

/** The last child of a `Screen`. It clears the home bar and the keyboard, shrinking the list above it. */
export function ComposerBar({
	value,
	onSend,
	canSend = value.trim() !== '',
	characterLimit = Infinity,
	leading,
	header,
	...inputProps
}: ComposerBarProps): ReactElement {
	const { t } = useTranslation()
	const characterCount = countCharacters(value)
	const isOverLimit = characterCount > characterLimit

	return (
		<View className='border-t border-border bg-surface'>
			<View className='gap-2 px-3 py-2.5'>
				{header}
				{characterCount >= characterLimit * COUNTER_THRESHOLD && (
					<View className='flex-row flex-wrap gap-x-2 px-1'>
						{isOverLimit && (
							<FieldError
								message={t('validation.maxLength', { limit: characterLimit })}
							/>
						)}
						<CharacterCounter count={characterCount} limit={characterLimit} />
					</View>
				)}
				<View className='flex-row items-end gap-1.5'>
					{leading}
					<Input
						multiline
						aria-label={inputProps.placeholder}
						value={value}
						className='max-h-32 min-h-11 flex-1 rounded-[22px] border border-border bg-surface-elevated px-4 py-[11px] leading-[20px]'
						{...inputProps}
					/>
					<IconButton
						icon={SendHorizontal}
						variant='primary'
						accessibilityLabel={t('send')}
						disabled={!canSend || isOverLimit}
						onPress={onSend}
					/>
				</View>
			</View>
			<KeyboardSpacer />
		</View>
	)
}
