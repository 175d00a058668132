import { useState } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useZodForm } from '@core/hooks/useZodForm'
import { createId } from '@core/id'
import {
	type PostingDetails,
	type PostingDraft,
	postingDetailsSchema,
	postingDraftSchema
} from '@core/jobs/posting.schema'

import { useJobsApi } from '@/hooks/jobs/useJobsApi'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useConfirm } from '@/hooks/useConfirm'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useToast } from '@/hooks/useToast'

interface PostingForm {
	control: Control<PostingDetails, unknown, PostingDetails>
	publishPosting(successMessage: string): Promise<void>
	saveDraft(): Promise<void>
	deleteDraft(): Promise<void>
}

function getDefaultValues(draft: PostingDraft | null): Partial<PostingDetails> {
	return {
		title: draft?.title ?? '',
		department: draft?.department ?? undefined,
		region: draft?.region ?? undefined,
		hospitalSize: draft?.hospitalSize ?? undefined,
		salaryText: draft?.salaryText ?? '',
		deadline: draft?.deadline ?? undefined,
		body: draft?.body ?? '',
		contactEmail: draft?.contactEmail ?? '',
		contactPhone: draft?.contactPhone ?? ''
	}
}

/** `storedPostingId` is null for a new posting, which keeps one id across retries. */
export function usePostingForm(
	storedPostingId: string | null,
	initialValues: PostingDraft | null
): PostingForm {
	const { t } = useTranslation(['jobs', 'common'])
	const { showError, showSuccess } = useToast()
	const navigation = useAppNavigation()
	const confirm = useConfirm()
	const callApi = useJobsApi()
	const [postingId] = useState(() => storedPostingId ?? createId())
	const form = useZodForm(postingDetailsSchema, {
		defaultValues: getDefaultValues(initialValues)
	})
	const { allowLeave } = useDiscardGuard(form.formState.isDirty)

	function leaveEditor(successMessage: string): void {
		showSuccess(successMessage)
		allowLeave()
		navigation.goBack()
	}

	function publishPosting(successMessage: string): Promise<void> {
		return form.handleSubmit(
			async details => {
				await callApi('publishPosting', { postingId, details })
				leaveEditor(successMessage)
			},
			() => showError(t('fields.invalid'))
		)()
	}

	async function saveDraft(): Promise<void> {
		const { data: draft, error } = postingDraftSchema.safeParse(form.getValues())
		if (error) {
			// The form's stricter schema refuses the same fields, and words their errors.
			const fieldNames = error.issues.map(({ path }) => path[0] as keyof PostingDetails)
			await form.trigger(fieldNames, { shouldFocus: true })
			return
		}
		await callApi('savePostingDraft', { postingId, draft })
		leaveEditor(t('editor.draftSaved'))
	}

	async function deleteDraft(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('editor.deleteDraftTitle'),
			confirmLabel: t('common:delete'),
			isDestructive: true
		})
		if (!isConfirmed) return
		await callApi('deletePostingDraft', { postingId })
		leaveEditor(t('editor.draftDeleted'))
	}

	return { control: form.control, publishPosting, saveDraft, deleteDraft }
}
