import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { resolveConfirmation, useConfirmationStore } from '@admin/store/confirmation.store'

import { Button } from './Button'
import { Dialog } from './Dialog'

/** Shows the request of `requestConfirmation`. Enter confirms, unless the action is destructive. */
export function ConfirmDialog(): ReactElement | null {
	const { t } = useTranslation()
	const request = useConfirmationStore(state => state.request)
	if (!request) return null

	return (
		<Dialog
			role='alertdialog'
			size='sm'
			title={request.title}
			description={request.message}
			onClose={() => resolveConfirmation(false)}
			footer={
				<>
					<Button
						variant='secondary'
						label={request.cancelLabel ?? t('cancel')}
						onClick={() => resolveConfirmation(false)}
					/>
					<Button
						variant={request.isDestructive ? 'danger' : 'primary'}
						autoFocus={!request.isDestructive}
						label={request.confirmLabel}
						onClick={() => resolveConfirmation(true)}
					/>
				</>
			}
		/>
	)
}
