import VenetianMask from 'lucide-react-native/icons/venetian-mask'
import { type ReactElement, useEffect } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { isAnonymityRequired } from '@core/community/posting-policy'
import { useZodForm } from '@core/hooks/useZodForm'
import { LIMITS } from '@core/limits'

import { PostingGate } from '@/components/community/PostingGate'
import { FormBody, ScreenFooter } from '@/components/layout'
import { Button, FormTextField } from '@/components/ui'
import { useConfirmPersonalData } from '@/hooks/community/useConfirmPersonalData'
import { usePostingAccess } from '@/hooks/community/usePostingAccess'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCurrentUser } from '@/hooks/useCurrentUser'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'

import { AnonymityField } from './AnonymityField'
import { PostImagesField } from './PostImagesField'
import { type PostFormValues, postFormSchema } from './post-form.schema'

interface PostFormProps {
	boardId: string
	initialValues: Partial<PostFormValues> | null
	isPublished?: boolean
	/** Receives every change. Without it, leaving a changed form asks first. */
	onDraftChange?(values: PostFormValues): void
	/** The screen closes once it has resolved. */
	onSubmit(values: PostFormValues): Promise<void>
}

/** The body and footer of each screen that writes a post. */
export function PostForm({
	boardId,
	initialValues,
	isPublished = false,
	onDraftChange,
	onSubmit
}: PostFormProps): ReactElement {
	const { t } = useTranslation(['community', 'common'])
	const { name } = useCurrentUser()
	const navigation = useAppNavigation()
	const confirmPersonalData = useConfirmPersonalData()
	const access = usePostingAccess(boardId)
	const { control, formState, handleSubmit, subscribe } = useZodForm(postFormSchema, {
		defaultValues: {
			title: '',
			body: '',
			isAnonymous: isAnonymityRequired(access.board),
			keptImages: [],
			uploads: [],
			...initialValues
		}
	})
	const { field: anonymity } = useController({ control, name: 'isAnonymous' })
	const { allowLeave } = useDiscardGuard(formState.isDirty && !onDraftChange)
	const publishLabel = anonymity.value
		? t('composer.postAnonymously')
		: t('composer.postAs', { name })

	useEffect(
		() =>
			subscribe({
				formState: { values: true },
				callback: ({ values }) => onDraftChange?.(values)
			}),
		[subscribe, onDraftChange]
	)

	const submitForm = handleSubmit(async values => {
		if (!(await confirmPersonalData(values.title, values.body))) return
		await onSubmit(values)
		allowLeave()
		navigation.goBack()
	})

	return (
		<>
			<FormBody>
				<AnonymityField
					board={access.board}
					isPublished={isPublished}
					value={anonymity.value}
					onChange={anonymity.onChange}
				/>
				<FormTextField
					control={control}
					name='title'
					label={t('composer.title')}
					placeholder={t('composer.titlePlaceholder')}
					characterLimit={LIMITS.postTitleLength}
				/>
				<FormTextField
					control={control}
					name='body'
					label={t('composer.body')}
					placeholder={t('composer.bodyPlaceholder')}
					characterLimit={LIMITS.postBodyLength}
					multiline
				/>
				<PostImagesField control={control} />
			</FormBody>
			{/* An author who has since left the club or the field can still correct their post. */}
			<PostingGate
				access={isPublished ? { ...access, decision: { isAllowed: true } } : access}
			>
				<ScreenFooter>
					<Button
						icon={anonymity.value ? VenetianMask : undefined}
						label={isPublished ? t('common:save') : publishLabel}
						onPress={submitForm}
					/>
				</ScreenFooter>
			</PostingGate>
		</>
	)
}
