import { z } from 'zod'

import { parseConfiguration } from './configuration'

const configurationSchema = z.object({
	EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
	EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
	EXPO_PUBLIC_CONTACT_EMAIL: z.email()
})

/** The settings that the app and the console are built with. */
export interface ClientConfiguration {
	firebaseOptions: { apiKey: string; projectId: string }
	contactEmail: string
}

export function parseClientConfiguration(variables: unknown): ClientConfiguration {
	const configuration = parseConfiguration(configurationSchema, variables)
	return {
		firebaseOptions: {
			apiKey: configuration.EXPO_PUBLIC_FIREBASE_API_KEY,
			projectId: configuration.EXPO_PUBLIC_FIREBASE_PROJECT_ID
		},
		contactEmail: configuration.EXPO_PUBLIC_CONTACT_EMAIL
	}
}
