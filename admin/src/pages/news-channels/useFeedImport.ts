import { useTranslation } from 'react-i18next'
import { toast } from 'sonner'

import { ApiError } from '@core/api/api-error'
import { useErrorMessage } from '@core/hooks/useErrorMessage'
import type { FeedImport } from '@core/news/news-channel'

import { useApiAction } from '@admin/hooks/useApiAction'

interface FeedImportActions {
	describeImport(feedImport: FeedImport): string
	/** Imports the channel now, and reports the result in a toast. */
	importChannel(channelId: string): Promise<void>
}

export function useFeedImport(): FeedImportActions {
	const { t } = useTranslation('consoleNewsChannels')
	const getErrorMessage = useErrorMessage()
	const runAction = useApiAction()

	function describeImport({ error, addedCount, skippedCount }: FeedImport): string {
		if (error)
			return getErrorMessage(new ApiError(error.code, 'The import failed', error.parameters))
		const added = t('addedCount', { addedCount })
		return skippedCount === 0 ? added : `${added} · ${t('skippedCount', { skippedCount })}`
	}

	async function importChannel(channelId: string): Promise<void> {
		const feedImport = await runAction('importNewsChannel', { channelId })
		const showToast = feedImport.error ? toast.error : toast.success
		showToast(describeImport(feedImport))
	}

	return { describeImport, importChannel }
}
