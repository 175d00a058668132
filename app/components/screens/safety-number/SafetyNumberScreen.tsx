import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { QueryView, Screen, ScreenFooter, ScreenHeader, ScrollBody } from '@/components/layout'
import { ParticipantAvatar } from '@/components/messaging/ParticipantAvatar'
import { Badge, Button, Card, Notice, Text } from '@/components/ui'
import { useMemberName } from '@/hooks/messaging/useMemberNames'
import { useMessenger } from '@/hooks/messaging/useMessenger'
import { useSafetyNumberQuery } from '@/hooks/messaging/useSafetyNumberQuery'
import type { ScreenProps } from '@/navigation/route-table'
import type { SafetyNumber } from '@/services/messaging/safety-number.service'

export function SafetyNumberScreen({ route }: ScreenProps<{ userId: string }>): ReactElement {
	const { userId } = route.params
	const { t } = useTranslation('messaging')
	const query = useSafetyNumberQuery(userId)

	return (
		<Screen>
			<ScreenHeader title={t('safety.title')} />
			<QueryView query={query}>
				{safetyNumber => <SafetyNumberComparison userId={userId} {...safetyNumber} />}
			</QueryView>
		</Screen>
	)
}

function SafetyNumberComparison({
	userId,
	blocks,
	keyVersion
}: SafetyNumber & { userId: string }): ReactElement {
	const { t } = useTranslation('messaging')
	const { contactKeys } = useMessenger()
	const name = useMemberName(userId)
	const verifiedKeyVersion = useStore(
		contactKeys.store,
		contacts => contacts[userId]?.verifiedKeyVersion ?? null
	)
	const isVerified = verifiedKeyVersion === keyVersion

	return (
		<>
			<ScrollBody>
				<View className='items-center gap-2 py-3'>
					<ParticipantAvatar userId={userId} size={80} />
					<Text variant='title' className='text-center'>
						{name}
					</Text>
					{isVerified ? (
						<Badge tone='success' icon={ShieldCheck} label={t('safety.verified')} />
					) : (
						<Badge label={t('safety.unverified')} />
					)}
				</View>
				{verifiedKeyVersion !== null && !isVerified && (
					<Notice tone='warning' message={t('safety.changed')} />
				)}
				<Card className='flex-row flex-wrap gap-y-3 px-1 py-5'>
					{blocks.map((block, index) => (
						<Text
							key={index}
							variant='title'
							weight='semibold'
							maxFontSizeMultiplier={1.2}
							className='w-1/3 text-center tracking-[1px]'
							style={{ fontVariant: ['tabular-nums'] }}
						>
							{block}
						</Text>
					))}
				</Card>
				<Text variant='secondary' tone='muted' className='px-2 text-center'>
					{t('safety.explanation', { name })}
				</Text>
			</ScrollBody>
			<ScreenFooter>
				<Button
					variant={isVerified ? 'secondary' : 'primary'}
					label={isVerified ? t('safety.clearVerified') : t('safety.markVerified')}
					onPress={() =>
						contactKeys.setVerifiedKeyVersion(userId, isVerified ? null : keyVersion)
					}
				/>
			</ScreenFooter>
		</>
	)
}
