import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card, Text } from '@/components/ui'

interface CommentSummaryProps {
	summary: string
	heading?: ReactNode
}

export function CommentSummary({ summary, heading }: CommentSummaryProps): ReactElement {
	const { t } = useTranslation('evaluations')
	return (
		<Card className='gap-1.5'>
			{heading}
			<Text tone={summary ? 'default' : 'muted'}>{summary || t('noComments')}</Text>
		</Card>
	)
}
