import { ImageOff } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { CREDENTIAL_STATUS_TONES, type Credential } from '@core/credentials/credential'

import { DetailSkeleton } from '@admin/components/review/DetailSkeleton'
import { MemberLink } from '@admin/components/review/MemberLink'
import { PhotoViewer } from '@admin/components/review/PhotoViewer'
import { useQualificationFacts } from '@admin/components/review/useQualificationFacts'
import { Badge, DateTime, DetailPane, FactList, Notice, QueryView } from '@admin/components/ui'
import { useApiQuery } from '@admin/hooks/useApiQuery'

import { CredentialDecisionBar } from './CredentialDecisionBar'

function CredentialFactList({ credential }: { credential: Credential }): ReactElement {
	const { t } = useTranslation(['credentials', 'directory'])
	return (
		<FactList
			facts={[
				...useQualificationFacts(credential, credential),
				{
					label: t('review.submittedAt'),
					value: <DateTime time={credential.submittedAt} style='short' />
				}
			]}
		/>
	)
}

export function CredentialDetail({
	credentialId,
	onDecided
}: {
	credentialId: string
	onDecided(): void
}): ReactElement {
	const { t } = useTranslation('credentials')
	const query = useApiQuery('getCredentialReview', { credentialId })

	return (
		<QueryView query={query} skeleton={<DetailSkeleton />}>
			{({ credential, email, imageUrls, duplicate }) => {
				const { decision, rejectReason, submissionNumber: number } = credential
				const status = decision ?? 'pending'
				const submission =
					number === 1
						? t('review.firstSubmission')
						: t('review.laterSubmission', { number })
				return (
					<DetailPane
						title={credential.name}
						subtitle={
							<>
								<MemberLink userId={credential.userId} label={email} /> ·{' '}
								{[credential.affiliation, submission].filter(Boolean).join(' · ')}
							</>
						}
						badges={
							<Badge
								label={t(`status.${status}`)}
								tone={CREDENTIAL_STATUS_TONES[status]}
							/>
						}
						footer={
							!decision && (
								<CredentialDecisionBar
									credential={credential}
									onDecided={onDecided}
								/>
							)
						}
					>
						<CredentialFactList credential={credential} />
						{duplicate && (
							<Notice tone='warning' message={t(`review.duplicate.${duplicate}`)} />
						)}
						{rejectReason && (
							<Notice tone='danger' message={`${t('reason')}: ${rejectReason}`} />
						)}
						{decision && (
							<Notice
								tone='neutral'
								icon={ImageOff}
								message={t('review.photoDeleted')}
							/>
						)}
						<PhotoViewer imageUrls={imageUrls} />
					</DetailPane>
				)
			}}
		</QueryView>
	)
}
