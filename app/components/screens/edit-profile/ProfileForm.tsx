import { useQueryClient } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Profile } from '@core/directory/profile'
import { useZodForm } from '@core/hooks/useZodForm'
import { LIMITS } from '@core/limits'
import { profileDetailsSchema } from '@core/settings/settings.contract'

import { MemberAvatar } from '@/components/directory/MemberAvatar'
import { FormBody, ScreenFooter } from '@/components/layout'
import { useImagePicker } from '@/components/media/useImagePicker'
import { Avatar, Button, FormTextField, Text, TextButton } from '@/components/ui'
import { getProfileQueryOptions } from '@/hooks/directory/useProfileQuery'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useSession } from '@/hooks/useSession'
import { useToast } from '@/hooks/useToast'
import { type PickedImage, toImageSource } from '@/libs/image/picked-image'
import { uploadImage } from '@/services/media/upload.service'

import { VerifiedDetails } from './VerifiedDetails'

const PHOTO_SIZE = 96

export function ProfileForm({ profile }: { profile: Profile }): ReactElement {
	const { t } = useTranslation(['settings', 'common', 'credentials', 'directory'])
	const { showSuccess } = useToast()
	const session = useSession()
	const navigation = useAppNavigation()
	const queryClient = useQueryClient()
	const { affiliation, biography, photoPath } = profile
	const form = useZodForm(profileDetailsSchema, {
		values: { affiliation, biography, photoPath },
		resetOptions: { keepDirtyValues: true }
	})
	const { field: photoField } = useController({ control: form.control, name: 'photoPath' })
	const [newPhoto, setNewPhoto] = useState<PickedImage | null>(null)
	const { pickImage, imagePicker } = useImagePicker({ purpose: 'avatar', onPicked: setNewPhoto })
	const hasPhoto = newPhoto !== null || photoField.value !== null
	const isDirty = form.formState.isDirty || newPhoto !== null
	const { allowLeave } = useDiscardGuard(isDirty)

	function removePhoto(): void {
		setNewPhoto(null)
		photoField.onChange(null)
	}

	const submitForm = form.handleSubmit(async values => {
		const details = {
			...values,
			photoPath: newPhoto ? await uploadImage(session, 'avatar', newPhoto) : values.photoPath
		}
		await session.callApi('updateProfile', details)
		queryClient.setQueryData(getProfileQueryOptions(session, profile.id).queryKey, {
			...profile,
			...details
		})
		showSuccess(t('common:saved'))
		allowLeave()
		navigation.goBack()
	})

	return (
		<>
			<FormBody>
				<View className='items-center'>
					{newPhoto ? (
						<Avatar source={toImageSource(newPhoto)} size={PHOTO_SIZE} />
					) : (
						<MemberAvatar
							member={{ ...profile, photoPath: photoField.value }}
							size={PHOTO_SIZE}
						/>
					)}
					<Text variant='title' className='mt-3 text-center'>
						{profile.name}
					</Text>
					<View className='flex-row flex-wrap justify-center gap-x-6'>
						<TextButton
							label={hasPhoto ? t('profile.changePhoto') : t('profile.addPhoto')}
							onPress={pickImage}
						/>
						{hasPhoto && (
							<TextButton
								label={t('profile.removePhoto')}
								tone='danger'
								onPress={removePhoto}
							/>
						)}
					</View>
				</View>
				<FormTextField
					control={form.control}
					name='affiliation'
					label={t('directory:fields.affiliation')}
					hint={t('credentials:form.affiliationHint')}
					characterLimit={LIMITS.organizationNameLength}
					isOptional
				/>
				<FormTextField
					control={form.control}
					name='biography'
					label={t('directory:fields.biography')}
					placeholder={t('profile.biographyPlaceholder')}
					characterLimit={LIMITS.biographyLength}
					isOptional
					multiline
				/>
				<VerifiedDetails profile={profile} />
			</FormBody>
			<ScreenFooter>
				<Button label={t('common:save')} disabled={!isDirty} onPress={submitForm} />
			</ScreenFooter>
			{imagePicker}
		</>
	)
}
