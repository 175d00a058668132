import { initializeApp } from 'firebase/app'
import { browserSessionPersistence, initializeAuth } from 'firebase/auth'
import { getFunctions } from 'firebase/functions'

import { FUNCTIONS_REGION } from '@core/api/region'
import { parseClientConfiguration } from '@core/client-configuration'

import { renderConsole } from './render-console'

const { firebaseOptions, contactEmail } = parseClientConfiguration(import.meta.env)
const app = initializeApp(firebaseOptions)

renderConsole({
	// Session storage ends with the tab, so a shared hospital computer keeps no sign-in.
	auth: initializeAuth(app, { persistence: browserSessionPersistence }),
	functions: getFunctions(app, FUNCTIONS_REGION),
	contactEmail
})
