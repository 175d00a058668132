import type { FirebaseApp } from 'firebase/app'
import { type Auth, type Persistence, initializeAuth } from 'firebase/auth'
import { type Firestore, getFirestore } from 'firebase/firestore'
import { type Functions, getFunctions } from 'firebase/functions'

import { FUNCTIONS_REGION } from '@core/api/region'

export interface FirebaseClients {
	auth: Auth
	firestore: Firestore
	functions: Functions
}

export function createFirebaseClients(app: FirebaseApp, persistence: Persistence): FirebaseClients {
	return {
		auth: initializeAuth(app, { persistence }),
		firestore: getFirestore(app),
		functions: getFunctions(app, FUNCTIONS_REGION)
	}
}
