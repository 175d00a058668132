import NetInfo from '@react-native-community/netinfo'

import type { NetworkMonitor } from './network-monitor'

export function createNetInfoMonitor(): NetworkMonitor {
	// The reachability check polls a third-party host. The Firestore listener gives that answer already.
	NetInfo.configure({ reachabilityShouldRun: () => false })

	return {
		// `isConnected` is null while the state is unknown.
		subscribe: listener =>
			NetInfo.addEventListener(state => listener(state.isConnected !== false))
	}
}
