import Ban from 'lucide-react-native/icons/ban'
import UserRound from 'lucide-react-native/icons/user-round'
import UserSearch from 'lucide-react-native/icons/user-search'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'
import { BAN_DAY_COUNTS, type ReportCaseDetail, type ReportedAuthor } from '@core/moderation/report'

import { ReasonSheet } from '@/components/moderation/ReasonSheet'
import { ActionSheet, ListRow, RowGroup } from '@/components/ui'
import { useModerationApi } from '@/hooks/moderation/useModerationQueries'
import { useConfirm } from '@/hooks/useConfirm'

export function AuthorPanel({ reportCase }: { reportCase: ReportCaseDetail }): ReactElement {
	const { t } = useTranslation('moderation')
	const { formatDate } = useFormat()
	const callApi = useModerationApi()
	const confirm = useConfirm()
	const [openSheet, setOpenSheet] = useState<'ban' | 'resolve' | null>(null)
	const [resolvedAuthor, setResolvedAuthor] = useState<ReportedAuthor | null>(null)
	const { id: caseId, authorBannedUntil } = reportCase
	const author = reportCase.author ?? resolvedAuthor
	const unnamedTitle = reportCase.isAnonymous
		? t('review.anonymousAuthor')
		: t('review.unknownAuthor')

	async function banAuthor(dayCount: (typeof BAN_DAY_COUNTS)[number]): Promise<void> {
		const isConfirmed = await confirm({
			title: t('review.banTitle', { dayCount }),
			confirmLabel: t('review.banConfirm'),
			isDestructive: true
		})
		if (isConfirmed) await callApi('banAuthor', { caseId, dayCount })
	}

	return (
		<>
			<RowGroup>
				<ListRow
					icon={UserRound}
					title={author?.name ?? unnamedTitle}
					subtitle={author?.email}
				/>
				{reportCase.canBanAuthor && (
					<ListRow
						icon={Ban}
						tone='danger'
						title={t('review.ban')}
						subtitle={
							authorBannedUntil === null
								? t('review.banHint')
								: t('review.bannedUntil', { date: formatDate(authorBannedUntil) })
						}
						onPress={() => setOpenSheet('ban')}
					/>
				)}
				{reportCase.canResolveAuthor && !author && (
					<ListRow
						icon={UserSearch}
						tone='warning'
						title={t('review.resolve')}
						subtitle={t('review.resolveHint')}
						onPress={() => setOpenSheet('resolve')}
					/>
				)}
			</RowGroup>
			<ActionSheet
				isOpen={openSheet === 'ban'}
				onClose={() => setOpenSheet(null)}
				title={t('review.ban')}
				actions={BAN_DAY_COUNTS.map(dayCount => ({
					label: t('review.banDays', { dayCount }),
					icon: Ban,
					tone: 'danger',
					onPress: () => banAuthor(dayCount)
				}))}
			/>
			<ReasonSheet
				isOpen={openSheet === 'resolve'}
				onClose={() => setOpenSheet(null)}
				title={t('review.resolve')}
				hint={t('review.resolveHint')}
				submitLabel={t('review.resolveConfirm')}
				onSubmit={reason =>
					callApi('resolveAuthor', { caseId, reason }).then(setResolvedAuthor)
				}
			/>
		</>
	)
}
