import { Check } from 'lucide-react'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Credential } from '@core/credentials/credential'

import { ReasonDialog } from '@admin/components/review/ReasonDialog'
import { ShortcutHint } from '@admin/components/review/ShortcutHint'
import { Button } from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'
import { usePendingAction } from '@admin/hooks/usePendingAction'
import { useShortcuts } from '@admin/hooks/useShortcuts'
import { requestConfirmation } from '@admin/store/confirmation.store'

export function CredentialDecisionBar({
	credential,
	onDecided
}: {
	credential: Credential
	onDecided(): void
}): ReactElement {
	const { t } = useTranslation(['credentials', 'console'])
	const { id: credentialId, name } = credential
	const runAction = useApiAction()
	const [isRejecting, setIsRejecting] = useState(false)

	// The confirmation keeps a repeated key or a double click from approving the next applicant unseen.
	const [isApproving, approveCredential] = usePendingAction(async () => {
		const confirmation = {
			confirmLabel: t('review.approve'),
			title: t('review.approveTitle', { name }),
			message: t('review.approveMessage')
		}
		if (!(await requestConfirmation(confirmation))) return
		await runAction('approveCredential', { credentialId }, t('review.approved', { name }))
		onDecided()
	})

	async function rejectCredential(reason: string): Promise<void> {
		await runAction(
			'rejectCredential',
			{ credentialId, reason },
			t('review.rejected', { name })
		)
		onDecided()
	}

	useShortcuts({ KeyA: approveCredential, KeyR: () => setIsRejecting(true) })

	return (
		<>
			<ShortcutHint text={t('console:shortcuts.credentials')} />
			<Button
				size='lg'
				variant='secondary'
				label={t('review.rejectTitle')}
				aria-keyshortcuts='R'
				onClick={() => setIsRejecting(true)}
			/>
			<Button
				size='lg'
				icon={Check}
				label={t('review.approve')}
				aria-keyshortcuts='A'
				isLoading={isApproving}
				onClick={approveCredential}
			/>
			{isRejecting && (
				<ReasonDialog
					title={t('review.rejectTitle')}
					description={name}
					submitLabel={t('review.reject')}
					hint={t('review.rejectHint')}
					presetReasons={Object.values(t('presetReasons', { returnObjects: true }))}
					onSubmit={rejectCredential}
					onClose={() => setIsRejecting(false)}
				/>
			)}
		</>
	)
}
