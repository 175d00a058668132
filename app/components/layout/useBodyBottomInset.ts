import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The padding that keeps a scrolling body clear of the home bar. Inside a tab, the tab bar does that. */
export function useBodyBottomInset(): number {
	const { bottom } = useSafeAreaInsets()
	return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0
}
