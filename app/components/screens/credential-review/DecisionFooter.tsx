import Check from 'lucide-react-native/icons/check'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Credential } from '@core/credentials/credential'

import { ScreenFooter } from '@/components/layout'
import { ReasonSheet } from '@/components/moderation/ReasonSheet'
import { Button } from '@/components/ui'
import { useModerationApi } from '@/hooks/moderation/useModerationQueries'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useConfirm } from '@/hooks/useConfirm'
import { useToast } from '@/hooks/useToast'

export function DecisionFooter({
	credential: { id, name }
}: {
	credential: Credential
}): ReactElement {
	const { t } = useTranslation('credentials')
	const { showSuccess } = useToast()
	const navigation = useAppNavigation()
	const confirm = useConfirm()
	const callApi = useModerationApi()
	const [isRejecting, setIsRejecting] = useState(false)

	function leaveReview(message: string): void {
		showSuccess(message)
		navigation.goBack()
	}

	async function approveCredential(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('review.approveTitle', { name }),
			message: t('review.approveMessage'),
			confirmLabel: t('review.approve')
		})
		if (!isConfirmed) return
		await callApi('approveCredential', { credentialId: id })
		leaveReview(t('review.approved', { name }))
	}

	async function rejectCredential(reason: string): Promise<void> {
		await callApi('rejectCredential', { credentialId: id, reason })
		leaveReview(t('review.rejected', { name }))
	}

	return (
		<>
			<ScreenFooter className='flex-row'>
				<Button
					variant='secondary'
					label={t('review.reject')}
					onPress={() => setIsRejecting(true)}
					className='flex-1'
				/>
				<Button
					icon={Check}
					label={t('review.approve')}
					onPress={approveCredential}
					className='flex-1'
				/>
			</ScreenFooter>
			<ReasonSheet
				isOpen={isRejecting}
				onClose={() => setIsRejecting(false)}
				title={t('review.rejectTitle')}
				hint={t('review.rejectHint')}
				presetReasons={Object.values(t('presetReasons', { returnObjects: true }))}
				submitLabel={t('review.reject')}
				onSubmit={rejectCredential}
			/>
		</>
	)
}
