import type { FirebaseOptions } from 'firebase/app'
import { z } from 'zod'

import { parseConfiguration } from '@core/configuration'

const configurationSchema = z.object({
	EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
	EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
	EXPO_PUBLIC_CONTACT_EMAIL: z.email()
})

export function readAppConfiguration(): { firebaseOptions: FirebaseOptions; contactEmail: string } {
	// Expo inlines a variable only where it is written out as `process.env.NAME`.
	const configuration = parseConfiguration(configurationSchema, {
		EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
		EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
		EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL
	})
	return {
		firebaseOptions: {
			apiKey: configuration.EXPO_PUBLIC_FIREBASE_API_KEY,
			projectId: configuration.EXPO_PUBLIC_FIREBASE_PROJECT_ID
		},
		contactEmail: configuration.EXPO_PUBLIC_CONTACT_EMAIL
	}
}
