import ExternalLink from 'lucide-react-native/icons/external-link'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AD_IMAGE_STYLE, type Ad } from '@core/ads/ad'

import { RemoteImage } from '@/components/media/RemoteImage'
import { Badge, Card, Icon, Text } from '@/components/ui'
import { useSharedImageSource } from '@/hooks/media/useSharedImageSource'
import { useInAppBrowser } from '@/hooks/useInAppBrowser'

export function AdCard({ ad }: { ad: Ad }): ReactElement {
	const { t } = useTranslation('ads')
	const openPage = useInAppBrowser()
	const source = useSharedImageSource(ad.imagePath)
	const { advertiser, title } = ad

	return (
		<Card
			role='link'
			aria-label={t('accessibilityLabel', { advertiser, title })}
			onPress={() => openPage(ad.targetUrl)}
			className='overflow-hidden p-0'
		>
			<RemoteImage source={source} accessibilityLabel='' style={AD_IMAGE_STYLE} />
			<View className='flex-row items-center gap-3 px-4 py-3'>
				<View className='flex-1 gap-0.5'>
					<Text variant='secondary' weight='semibold' numberOfLines={2}>
						{title}
					</Text>
					<Text variant='caption' tone='muted' numberOfLines={1}>
						{advertiser}
					</Text>
				</View>
				<Badge label={t('label')} />
				<Icon icon={ExternalLink} size={16} tone='muted' />
			</View>
		</Card>
	)
}
