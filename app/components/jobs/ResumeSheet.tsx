import type { ReactElement } from 'react'

import type { ResumeSnapshot } from '@core/jobs/resume'

import { Sheet, type SheetProps } from '@/components/ui'
import { useSession } from '@/hooks/useSession'

import { ResumeDocument } from './ResumeDocument'

interface ResumeSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
	resume: ResumeSnapshot | null
}

/** Shows a version of the member's own resume. */
export function ResumeSheet({ resume, ...sheetProps }: ResumeSheetProps): ReactElement {
	const { userId } = useSession()
	return (
		<Sheet {...sheetProps}>
			{resume && <ResumeDocument resume={resume} ownerId={userId} />}
		</Sheet>
	)
}
