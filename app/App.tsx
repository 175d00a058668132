import { type ReactElement, useEffect, useState } from 'react'
import type { StoreApi } from 'zustand'

import { AppServicesContext } from '@/hooks/useAppServices'
import type { AppDependencies } from '@/libs/dependencies'
import { SessionGate } from '@/navigation/SessionGate'
import { UiProvider } from '@/providers/UiProvider'
import { type AppServices, startAppServices } from '@/services/app-services'
import { type SessionState, startSessionManager } from '@/services/session/session-manager'

interface AppRuntime {
	services: AppServices
	sessionStore: StoreApi<SessionState>
}

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
	const [runtime, setRuntime] = useState<AppRuntime | null>(null)

	useEffect(() => {
		const controller = new AbortController()
		const services = startAppServices(dependencies, controller.signal)
		setRuntime({ services, sessionStore: startSessionManager(services, controller.signal) })
		return (): void => controller.abort()
	}, [dependencies])

	return (
		<UiProvider storage={dependencies.keyValueStore}>
			{runtime && (
				<AppServicesContext value={runtime.services}>
					<SessionGate sessionStore={runtime.sessionStore} />
				</AppServicesContext>
			)}
		</UiProvider>
	)
}
