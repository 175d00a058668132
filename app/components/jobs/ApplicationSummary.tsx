import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { TONE_FILL_CLASSES } from '@core/design/tones'
import type { Application, ApplicationStatus } from '@core/jobs/application'

import { Text, type Tone, cn } from '@/components/ui'

import { ApplicationStatusBadge } from './ApplicationStatusBadge'
import { PostingHeading } from './PostingHeading'

const STEPS = ['submitted', 'reviewing', 'interview', 'decision'] as const

interface Progress {
	stepIndex: number
	tone: Tone
}

const PROGRESS_BY_STATUS: Record<ApplicationStatus, Progress | null> = {
	submitted: { stepIndex: 0, tone: 'primary' },
	reviewing: { stepIndex: 1, tone: 'primary' },
	interview: { stepIndex: 2, tone: 'primary' },
	accepted: { stepIndex: 3, tone: 'success' },
	rejected: { stepIndex: 3, tone: 'neutral' },
	withdrawn: null
}

/** Hidden from screen readers, since the badge states the same status. */
function ProgressSteps({ stepIndex, tone }: Progress): ReactElement {
	const { t } = useTranslation('jobs')
	return (
		<View aria-hidden className='gap-1.5'>
			<View className='flex-row gap-1'>
				{STEPS.map((step, index) => (
					<View
						key={step}
						className={cn(
							'h-1 flex-1 rounded-full',
							index <= stepIndex ? TONE_FILL_CLASSES[tone] : 'bg-border'
						)}
					/>
				))}
			</View>
			{/* A label starts under its bar, and with large text pushes the next one along. */}
			<View className='flex-row gap-1'>
				{STEPS.map((step, index) => (
					<Text
						key={step}
						variant='micro'
						weight={index === stepIndex ? 'semibold' : 'regular'}
						tone={index === stepIndex ? tone : 'muted'}
						numberOfLines={1}
						maxFontSizeMultiplier={1.3}
						className={index < STEPS.length - 1 ? 'min-w-[24%]' : 'shrink'}
					>
						{t(`applicationStatus.${step}`)}
					</Text>
				))}
			</View>
		</View>
	)
}

/** The posting, the status and the progress of the member's own application. */
export function ApplicationSummary({
	application: { postingTitle, hospitalName, status }
}: {
	application: Application
}): ReactElement {
	const progress = PROGRESS_BY_STATUS[status]
	return (
		<View className='gap-3.5'>
			<PostingHeading
				title={postingTitle}
				hospitalName={hospitalName}
				trailing={<ApplicationStatusBadge status={status} />}
			/>
			{progress && <ProgressSteps {...progress} />}
		</View>
	)
}
