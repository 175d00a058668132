import { createContext } from 'react'

import type { ConsoleServices } from '../services/console-services'
import { useRequiredContext } from './shared'

export const ConsoleServicesContext = createContext<ConsoleServices | null>(null)

export function useConsoleServices(): ConsoleServices {
	return useRequiredContext(ConsoleServicesContext, 'ConsoleServicesContext')
}
