import Coins from 'lucide-react-native/icons/coins'
import type { ReactElement } from 'react'

import { Badge } from '@/components/ui'
import { useFormatPoints } from '@/hooks/points/useFormatPoints'

export function RewardBadge({ reward }: { reward: number }): ReactElement {
	const { formatPointDelta } = useFormatPoints()
	return <Badge icon={Coins} tone='warning' label={formatPointDelta(reward)} />
}
