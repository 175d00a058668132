import CircleX from 'lucide-react-native/icons/circle-x'
import Copy from 'lucide-react-native/icons/copy'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { JobPosting } from '@core/jobs/posting'

import { ActionSheet, IconButton } from '@/components/ui'
import { useJobsApi } from '@/hooks/jobs/useJobsApi'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useConfirm } from '@/hooks/useConfirm'
import { useToast } from '@/hooks/useToast'

export function PostingMenu({ posting }: { posting: JobPosting }): ReactElement {
	const { t } = useTranslation(['jobs', 'common'])
	const { showSuccess } = useToast()
	const [isMenuOpen, setIsMenuOpen] = useState(false)
	const navigation = useAppNavigation()
	const confirm = useConfirm()
	const callApi = useJobsApi()
	const { id: postingId, status, title } = posting

	async function closePosting(): Promise<void> {
		const isConfirmed = await confirm({
			title: t('applicants.closeTitle'),
			message: t('applicants.closeMessage'),
			confirmLabel: t('applicants.close'),
			isDestructive: true
		})
		if (!isConfirmed) return
		await callApi('closePosting', { postingId })
		showSuccess(t('applicants.closed'))
	}

	return (
		<>
			<IconButton
				icon={Ellipsis}
				accessibilityLabel={t('common:moreOptions')}
				onPress={() => setIsMenuOpen(true)}
			/>
			<ActionSheet
				isOpen={isMenuOpen}
				onClose={() => setIsMenuOpen(false)}
				title={title}
				actions={[
					status !== 'closed' && {
						label: t('editor.editTitle'),
						icon: Pencil,
						onPress: () => navigation.navigate('PostingEditor', { postingId })
					},
					{
						label: t('applicants.copy'),
						icon: Copy,
						onPress: () =>
							navigation.navigate('PostingEditor', { postingId, isCopy: true })
					},
					status === 'open' && {
						label: t('applicants.close'),
						icon: CircleX,
						tone: 'danger',
						onPress: closePosting
					}
				]}
			/>
		</>
	)
}
