import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'

import type { AppRouteParams } from '@/navigation/app-routes'

export function useAppNavigation(): NativeStackNavigationProp<AppRouteParams> {
	return useNavigation()
}
