import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CREDENTIAL_STATUS_TONES, type CredentialReview } from '@core/credentials/credential'
import { useFormat } from '@core/hooks/useFormat'
import { useLanguage } from '@core/hooks/useLanguage'
import { getSchoolName } from '@core/reference/medical-schools'

import { FactRow } from '@/components/directory/FactRow'
import { Badge, RowGroup, Text } from '@/components/ui'

export function CredentialFacts({
	credential,
	email
}: Pick<CredentialReview, 'credential' | 'email'>): ReactElement {
	const { t } = useTranslation(['credentials', 'directory', 'specialties'])
	const { formatDateTime } = useFormat()
	const language = useLanguage()
	const { affiliation, rejectReason, school, specialty, submissionNumber } = credential
	const status = credential.decision ?? 'pending'

	return (
		<>
			<View className='flex-row items-center gap-3'>
				<View className='flex-1 gap-0.5'>
					<Text role='heading' variant='title'>
						{credential.name}
					</Text>
					<Text variant='caption' tone='muted'>
						{email} ·{' '}
						{submissionNumber === 1
							? t('review.firstSubmission')
							: t('review.laterSubmission', { number: submissionNumber })}
					</Text>
				</View>
				<Badge label={t(`status.${status}`)} tone={CREDENTIAL_STATUS_TONES[status]} />
			</View>
			<RowGroup>
				<FactRow
					label={t('directory:fields.role')}
					value={t(`directory:roles.${credential.role}`)}
				/>
				<FactRow label={t(`numberLabel.${credential.kind}`)} value={credential.number} />
				{school === null ? (
					<FactRow
						label={t('directory:fields.specialty')}
						value={specialty ? t(`specialties:${specialty}`) : t('noSpecialty')}
					/>
				) : (
					<FactRow
						label={t('directory:fields.school')}
						value={getSchoolName(school, language)}
					/>
				)}
				{affiliation !== '' && (
					<FactRow label={t('directory:fields.affiliation')} value={affiliation} />
				)}
				<FactRow
					label={t('review.submittedAt')}
					value={formatDateTime(credential.submittedAt)}
				/>
				{rejectReason !== null && <FactRow label={t('reason')} value={rejectReason} />}
			</RowGroup>
		</>
	)
}
