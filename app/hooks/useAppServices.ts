import { createContext } from 'react'

import { useRequiredContext } from '@core/hooks/useRequiredContext'

import type { AppServices } from '@/services/app-services'

export const AppServicesContext = createContext<AppServices | null>(null)

export function useAppServices(): AppServices {
	return useRequiredContext(AppServicesContext, 'App')
}
