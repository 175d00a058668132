import { type ReactElement, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { useTheme } from '@/hooks/useTheme'
import { useToast } from '@/hooks/useToast'

/** A pull-to-refresh control that spins for the user's own pull, and not for background refetches. */
export function useRefreshControl(
	onRefresh?: () => unknown
): ReactElement<RefreshControlProps> | undefined {
	const { colors } = useTheme()
	const { showError } = useToast()
	const [isRefreshing, setIsRefreshing] = useState(false)
	if (!onRefresh) return undefined

	function handleRefresh(): void {
		setIsRefreshing(true)
		void Promise.resolve(onRefresh?.())
			.catch(showError)
			.finally(() => setIsRefreshing(false))
	}

	return (
		<RefreshControl
			refreshing={isRefreshing}
			onRefresh={handleRefresh}
			tintColor={colors.primaryText}
			colors={[colors.primaryText]}
			progressBackgroundColor={colors.surfaceElevated}
		/>
	)
}
