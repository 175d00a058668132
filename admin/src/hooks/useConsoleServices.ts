import { createContext } from 'react'

import { useRequiredContext } from '@core/hooks/useRequiredContext'

import type { ConsoleServices } from '@admin/services/console-services'

export const ConsoleServicesContext = createContext<ConsoleServices | null>(null)

export function useConsoleServices(): ConsoleServices {
	return useRequiredContext(ConsoleServicesContext, 'ConsoleServicesContext')
}
