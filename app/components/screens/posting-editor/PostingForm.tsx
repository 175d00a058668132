import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { JobPosting } from '@core/jobs/posting'
import type { PostingDraft } from '@core/jobs/posting.schema'

import { FormBody, ScreenFooter } from '@/components/layout'
import { Button } from '@/components/ui'

import { PostingFields } from './PostingFields'
import { usePostingForm } from './usePostingForm'

interface PostingFormProps {
	/** The posting that the form replaces. Null creates one. */
	posting: JobPosting | null
	/** Defaults to `posting`. */
	initialValues?: PostingDraft | null
}

export function PostingForm({ posting, initialValues = posting }: PostingFormProps): ReactElement {
	const { t } = useTranslation('jobs')
	const { control, publishPosting, saveDraft, deleteDraft } = usePostingForm(
		posting?.id ?? null,
		initialValues
	)
	const isPublished = posting !== null && posting.status !== 'draft'

	return (
		<>
			<FormBody>
				<PostingFields control={control} />
				{posting?.status === 'draft' && (
					<Button
						variant='danger'
						icon={Trash}
						label={t('editor.deleteDraft')}
						onPress={deleteDraft}
					/>
				)}
			</FormBody>
			<ScreenFooter className='flex-row'>
				{!isPublished && (
					<Button
						variant='secondary'
						label={t('editor.saveDraft')}
						onPress={saveDraft}
						className='flex-1'
					/>
				)}
				<Button
					label={t(isPublished ? 'editor.saveChanges' : 'editor.publish')}
					onPress={() =>
						publishPosting(t(isPublished ? 'editor.changesSaved' : 'editor.published'))
					}
					className='flex-1'
				/>
			</ScreenFooter>
		</>
	)
}
