import Camera from 'lucide-react-native/icons/camera'
import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CREDENTIAL_KINDS } from '@core/credentials/credential'

import { RemoteImage } from '@/components/media/RemoteImage'
import { useImagePicker } from '@/components/media/useImagePicker'
import { Field, Icon, Text, TextButton, Touchable } from '@/components/ui'
import type { FieldProps } from '@/components/ui/Field'
import { toImageSource } from '@/libs/image/picked-image'

import type { RegistrationControl } from './registration.schema'

export function DocumentFields({ control }: { control: RegistrationControl }): ReactElement {
	const { t } = useTranslation('credentials')
	const [role, specialty] = useWatch({ control, name: ['details.role', 'details.specialty'] })

	return (
		<>
			<PhotoField
				control={control}
				name='photo'
				label={t(`form.photo.${CREDENTIAL_KINDS[role]}`)}
				hint={t('form.photoHint')}
				addLabel={t('form.addPhoto')}
			/>
			{role === 'doctor' && specialty !== null && (
				<PhotoField
					control={control}
					name='certificate'
					label={t('form.certificate')}
					hint={t('form.certificateHint')}
					addLabel={t('form.addCertificate')}
					isOptional
				/>
			)}
		</>
	)
}

interface PhotoFieldProps extends FieldProps {
	control: RegistrationControl
	name: 'photo' | 'certificate'
	addLabel: string
}

function PhotoField({ control, name, addLabel, ...fieldProps }: PhotoFieldProps): ReactElement {
	const { t } = useTranslation(['credentials', 'common'])
	const { field, fieldState } = useController({ control, name })
	const { pickImage, imagePicker } = useImagePicker({
		purpose: 'credential',
		onPicked: field.onChange
	})

	return (
		<Field {...fieldProps} error={fieldState.error?.message}>
			{field.value ? (
				<View className='overflow-hidden rounded-card border border-border bg-surface'>
					<RemoteImage
						source={toImageSource(field.value)}
						accessibilityLabel={fieldProps.label}
						contentFit='contain'
						className='h-44'
					/>
					<View className='flex-row justify-end gap-6 px-4'>
						<TextButton
							label={t('common:remove')}
							tone='danger'
							onPress={() => field.onChange(null)}
						/>
						<TextButton label={t('form.replacePhoto')} onPress={pickImage} />
					</View>
				</View>
			) : (
				<Touchable
					aria-label={addLabel}
					onPress={pickImage}
					className='items-center gap-1.5 rounded-card border-[1.5px] border-dashed border-primary-text bg-primary/5 py-6'
				>
					<Icon icon={Camera} size={24} tone='primary' />
					<Text variant='label' tone='primary'>
						{addLabel}
					</Text>
				</Touchable>
			)}
			{imagePicker}
		</Field>
	)
}
