import { type WebBrowserOpenOptions, openBrowserAsync } from 'expo-web-browser'

import { useTheme } from './useTheme'
import { useToast } from './useToast'

/** Returns a function that opens a page over the app, in the theme's colours. */
export function useInAppBrowser(): (url: string, options?: WebBrowserOpenOptions) => void {
	const { colors } = useTheme()
	const { showError } = useToast()

	return (url, options) => {
		openBrowserAsync(url, {
			toolbarColor: colors.surface,
			controlsColor: colors.primaryText,
			dismissButtonStyle: 'close',
			showTitle: true,
			...options
		}).catch(showError)
	}
}
