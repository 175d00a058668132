import { createFakeNetworkMonitor } from '@dev/fakes/fake-network-monitor'
import { getPorts } from '@dev/ports'

import { removeAbandonedListeners } from './abandoned-listeners'
import { startLoopbackProxy } from './loopback-proxy'

export type DeviceNetwork = Awaited<ReturnType<typeof startDeviceNetwork>>

/** One device's route to the emulators. A fault on a single proxy leaves `monitor` connected. */
export async function startDeviceNetwork(ports = getPorts()) {
	const monitor = createFakeNetworkMonitor()
	const [auth, firestore, functions] = await Promise.all([
		startLoopbackProxy(ports.auth),
		startLoopbackProxy(ports.firestore, removeAbandonedListeners(ports.firestore)),
		startLoopbackProxy(ports.functions)
	])

	/** Changes the network without telling `monitor`, as a captive portal does. */
	function setReachable(isReachable: boolean) {
		for (const proxy of [auth, firestore, functions]) {
			if (isReachable) proxy.restoreConnections()
			else proxy.refuseConnections()
		}
	}

	return {
		auth,
		firestore,
		functions,
		monitor,
		ports: { ...ports, auth: auth.port, firestore: firestore.port, functions: functions.port },
		setReachable,
		setAirplaneMode(isEnabled: boolean) {
			setReachable(!isEnabled)
			monitor.setConnected(!isEnabled)
		}
	}
}
