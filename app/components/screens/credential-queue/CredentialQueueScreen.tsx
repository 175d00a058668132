import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CREDENTIAL_DECISIONS, type CredentialDecision } from '@core/credentials/credential'
import { useFormat } from '@core/hooks/useFormat'

import { PagedList, Screen, ScreenHeader } from '@/components/layout'
import { Avatar, Chip, ChipRow, EmptyState, ListRow, RowGroup, Text } from '@/components/ui'
import { useCredentialsQuery } from '@/hooks/credentials/useCredentialQueries'
import { useMemberSubtitle } from '@/hooks/directory/useMemberSubtitle'
import { useAppNavigation } from '@/hooks/useAppNavigation'

export function CredentialQueueScreen(): ReactElement {
	const { t } = useTranslation('credentials')
	const { formatRelativeTime } = useFormat()
	const navigation = useAppNavigation()
	const getSubtitle = useMemberSubtitle()
	const [decision, setDecision] = useState<CredentialDecision | null>(null)
	const query = useCredentialsQuery(decision)

	return (
		<Screen>
			<ScreenHeader title={t('review.queueTitle')} />
			<PagedList
				query={query}
				keyExtractor={credential => credential.id}
				header={
					<ChipRow>
						{[null, ...CREDENTIAL_DECISIONS].map(option => (
							<Chip
								key={option ?? 'pending'}
								role='radio'
								label={t(`status.${option ?? 'pending'}`)}
								isSelected={option === decision}
								onPress={() => setDecision(option)}
							/>
						))}
					</ChipRow>
				}
				empty={
					decision === null ? (
						<EmptyState
							icon={ShieldCheck}
							title={t('review.emptyQueueTitle')}
							message={t('review.emptyQueueMessage')}
						/>
					) : (
						<EmptyState icon={ShieldCheck} title={t('review.emptyHistoryTitle')} />
					)
				}
				renderItem={credential => (
					<RowGroup>
						<ListRow
							leading={<Avatar name={credential.name} seed={credential.userId} />}
							title={credential.name}
							subtitle={getSubtitle(credential)}
							trailing={
								<Text variant='caption' tone='muted'>
									{formatRelativeTime(credential.submittedAt)}
								</Text>
							}
							onPress={() =>
								navigation.navigate('CredentialReview', {
									credentialId: credential.id
								})
							}
						/>
					</RowGroup>
				)}
			/>
		</Screen>
	)
}
