import { Ban, UserRound, UserSearch, VenetianMask } from 'lucide-react'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormat } from '@core/hooks/useFormat'
import type { ReportCaseDetail, ReportedAuthor } from '@core/moderation/report'
import { SEOUL_TIME_ZONE } from '@core/time/seoul-date'

import { MemberLink } from '@admin/components/review/MemberLink'
import { ReasonDialog } from '@admin/components/review/ReasonDialog'
import { Badge, Button, Card, IconTile } from '@admin/components/ui'
import { useApiAction } from '@admin/hooks/useApiAction'

import { BanDialog } from './BanDialog'

export function AuthorCard({ reportCase }: { reportCase: ReportCaseDetail }): ReactElement {
	const {
		id: caseId,
		isAnonymous,
		authorBannedUntil,
		canBanAuthor,
		canResolveAuthor
	} = reportCase
	const { t } = useTranslation('moderation')
	const { formatDate } = useFormat()
	const runAction = useApiAction()
	const [openDialog, setOpenDialog] = useState<'ban' | 'resolve' | null>(null)
	// Held in no cache, so each later look at the identity is audited too.
	const [resolvedAuthor, setResolvedAuthor] = useState<ReportedAuthor | null>(null)
	const author = reportCase.author ?? resolvedAuthor

	return (
		<Card className='flex flex-wrap items-center gap-2.5 p-3'>
			<IconTile
				icon={isAnonymous ? VenetianMask : UserRound}
				tone={author ? 'primary' : 'neutral'}
			/>
			<div className='min-w-0 flex-1 basis-32'>
				<p className='font-semibold'>
					{author?.name ??
						t(isAnonymous ? 'review.anonymousAuthor' : 'review.unknownAuthor')}
				</p>
				{author && (
					<p className='text-caption text-foreground-muted'>
						{t('review.author')} ·{' '}
						<MemberLink userId={author.id} label={author.email} />
					</p>
				)}
			</div>
			{authorBannedUntil !== null && (
				<Badge
					tone='danger'
					label={t('review.bannedUntil', {
						date: formatDate(authorBannedUntil, { timeZone: SEOUL_TIME_ZONE })
					})}
				/>
			)}
			{canResolveAuthor && !author && (
				<Button
					size='sm'
					variant='secondary'
					icon={UserSearch}
					label={t('review.resolve')}
					onClick={() => setOpenDialog('resolve')}
				/>
			)}
			{canBanAuthor && (
				<Button
					size='sm'
					variant='secondary'
					icon={Ban}
					label={t('review.ban')}
					onClick={() => setOpenDialog('ban')}
				/>
			)}
			{openDialog === 'ban' && (
				<BanDialog caseId={caseId} onClose={() => setOpenDialog(null)} />
			)}
			{openDialog === 'resolve' && (
				<ReasonDialog
					title={t('review.resolve')}
					submitLabel={t('review.resolveConfirm')}
					hint={t('review.resolveHint')}
					onSubmit={async reason =>
						setResolvedAuthor(await runAction('resolveAuthor', { caseId, reason }))
					}
					onClose={() => setOpenDialog(null)}
				/>
			)}
		</Card>
	)
}
