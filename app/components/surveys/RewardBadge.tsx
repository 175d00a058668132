import Coins from 'lucide-react-native/icons/coins'
import type { ReactElement } from 'react'

import { useFormatPoints } from '@core/hooks/useFormatPoints'

import { Badge } from '@/components/ui'

export function RewardBadge({ reward }: { reward: number }): ReactElement {
	const { formatPointDelta } = useFormatPoints()
	return <Badge icon={Coins} tone='warning' label={formatPointDelta(reward)} />
}
