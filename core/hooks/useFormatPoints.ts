import { useTranslation } from 'react-i18next'

import { useFormat } from './useFormat'

interface PointFormatters {
	/** "1,300 P" */
	formatPoints(points: number): string
	/** "+100 P" or "−50 P" */
	formatPointDelta(delta: number): string
}

export function useFormatPoints(): PointFormatters {
	const { t } = useTranslation('points')
	const { formatNumber } = useFormat()
	const formatPoints = (points: number): string => t('amount', { points: formatNumber(points) })

	return {
		formatPoints,
		formatPointDelta: delta => (delta < 0 ? '−' : '+') + formatPoints(Math.abs(delta))
	}
}
