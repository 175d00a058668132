import { QueryClientProvider } from '@tanstack/react-query'
import { StrictMode } from 'react'
import { createRoot } from 'react-dom/client'
import { RouterProvider, createBrowserRouter } from 'react-router'

import { AppearanceProvider } from './components/layout/AppearanceProvider'
import { ConfirmDialog } from './components/ui/ConfirmDialog'
import { Toasts } from './components/ui/Toasts'
import { ConsoleServicesContext } from './hooks/useConsoleServices'
import { ROUTES } from './routes'
import { type ConsoleDependencies, createConsoleServices } from './services/console-services'
import { createQueryClient } from './services/query-client'

import './styles.css'

export function renderConsole(dependencies: ConsoleDependencies): void {
	const container = document.getElementById('root')
	if (!container) throw new Error('The page has no element with id=root')

	createRoot(container).render(
		<StrictMode>
			<ConsoleServicesContext value={createConsoleServices(dependencies)}>
				<QueryClientProvider client={createQueryClient(dependencies.auth)}>
					<AppearanceProvider>
						{/* A field whose value is in the address loses keystrokes when it updates in a transition. */}
						<RouterProvider
							router={createBrowserRouter(ROUTES)}
							useTransitions={false}
						/>
						<ConfirmDialog />
						<Toasts />
					</AppearanceProvider>
				</QueryClientProvider>
			</ConsoleServicesContext>
		</StrictMode>
	)
}
