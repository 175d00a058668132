import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react'

import { clearImageCaches } from '@/libs/image/image-cache'

import { MUTATION_DEFAULTS } from './query-client'

export function SignedOutProvider({ children }: PropsWithChildren): ReactElement {
	const [queryClient] = useState(
		() => new QueryClient({ defaultOptions: { mutations: MUTATION_DEFAULTS } })
	)

	// The image caches belong to the device, so they outlive the session that filled them.
	useEffect(() => void clearImageCaches(), [])

	return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}
