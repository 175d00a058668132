import { browserSessionPersistence } from 'firebase/auth'

import { renderConsole } from '@admin/render-console'

import { createBrowserClients } from '../browser/browser-clients'

void createBrowserClients('console', browserSessionPersistence).then(({ auth, functions }) =>
	renderConsole({ auth, functions, contactEmail: 'support@example.com' })
)
