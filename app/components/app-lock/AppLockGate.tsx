import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react'

import { MINUTE_MS } from '@core/time/durations'

import { LaunchScreen } from '@/components/screens/account-status/LaunchScreen'
import { AppCover } from '@/components/ui'
import { useAppLockSetting } from '@/hooks/settings/useAppLockSetting'
import { IsAppCoveredContext, useIsAppActive } from '@/hooks/useIsAppActive'

import { LockScreen } from './LockScreen'
import { PrivacyCover } from './PrivacyCover'

// The camera, the photo picker and permission prompts also make the app inactive.
const LOCK_DELAY_MS = MINUTE_MS

/** Covers the app while it is inactive, and keeps it covered while it is locked. */
export function AppLockGate({ children }: PropsWithChildren): ReactElement {
	const { isEnabled } = useAppLockSetting()
	if (isEnabled === undefined) return <LaunchScreen />
	return <LockBoundary isEnabled={isEnabled === true}>{children}</LockBoundary>
}

function LockBoundary({
	isEnabled,
	children
}: PropsWithChildren<{ isEnabled: boolean }>): ReactElement {
	const isAppActive = useIsAppActive()
	const [isLocked, setIsLocked] = useState(isEnabled)
	const [inactiveSince, setInactiveSince] = useState<number | null>(null)

	useEffect(() => {
		if (!isAppActive && inactiveSince === null) setInactiveSince(Date.now())
		if (isAppActive && inactiveSince !== null) {
			// The absolute value also covers a clock that was set back.
			if (isEnabled && Math.abs(Date.now() - inactiveSince) >= LOCK_DELAY_MS)
				setIsLocked(true)
			setInactiveSince(null)
		}
	}, [isAppActive, inactiveSince, isEnabled])

	// `inactiveSince` keeps the cover up for the render between becoming active and locking.
	const isCovered = isLocked || !isAppActive || inactiveSince !== null

	return (
		<>
			<IsAppCoveredContext value={isCovered}>{children}</IsAppCoveredContext>
			{isLocked && <LockScreen onUnlocked={() => setIsLocked(false)} />}
			{isCovered && !isLocked && (
				<AppCover>
					<PrivacyCover />
				</AppCover>
			)}
		</>
	)
}
