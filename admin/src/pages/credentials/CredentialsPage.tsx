import { ShieldCheck } from 'lucide-react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
	CREDENTIAL_DECISIONS,
	type Credential,
	type CredentialDecision
} from '@core/credentials/credential'
import { formatMemberSubtitle } from '@core/directory/member-subtitle'
import { useFormat } from '@core/hooks/useFormat'
import { useLanguage } from '@core/hooks/useLanguage'

import { DetailSkeleton } from '@admin/components/review/DetailSkeleton'
import { QueueFilter } from '@admin/components/review/QueueFilter'
import { Avatar, EmptyState, ListCard, MasterDetail, PagedCards } from '@admin/components/ui'
import { useConsoleServices } from '@admin/hooks/useConsoleServices'
import { useReviewQueue } from '@admin/hooks/useReviewQueue'

import { CredentialDetail } from './CredentialDetail'

export function CredentialsPage(): ReactElement {
	const { t } = useTranslation(['credentials', 'console'])
	const { formatRelativeTime } = useFormat()
	const { callApi } = useConsoleServices()
	const language = useLanguage()
	const { query, status, selectedId, selectStatus, selectItem, completeItem } = useReviewQueue<
		Credential,
		CredentialDecision | null
	>({
		name: 'listCredentials',
		initialStatus: null,
		fetchPage: (decision, cursor) => callApi('listCredentials', { decision, cursor })
	})
	const emptyText = status
		? { title: t('review.emptyHistoryTitle') }
		: { title: t('review.emptyQueueTitle'), message: t('review.emptyQueueMessage') }

	return (
		<MasterDetail
			title={t('console:pages.credentials')}
			filters={
				<QueueFilter
					queueName='credentials'
					options={[null, ...CREDENTIAL_DECISIONS].map(value => ({
						value,
						label: t(`status.${value ?? 'pending'}`)
					}))}
					value={status}
					onChange={selectStatus}
				/>
			}
			list={
				<PagedCards
					query={query}
					empty={<EmptyState icon={ShieldCheck} {...emptyText} />}
					renderItem={credential => (
						<ListCard
							title={credential.name}
							subtitle={formatMemberSubtitle(credential, language)}
							leading={<Avatar name={credential.name} />}
							trailing={formatRelativeTime(credential.submittedAt)}
							isSelected={credential.id === selectedId}
							onClick={() => selectItem(credential.id)}
						/>
					)}
				/>
			}
		>
			{!selectedId && query.isLoading && <DetailSkeleton />}
			{selectedId && (
				<CredentialDetail
					key={selectedId}
					credentialId={selectedId}
					onDecided={() => completeItem(selectedId)}
				/>
			)}
		</MasterDetail>
	)
}
