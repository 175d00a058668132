import { type ClientConfiguration, parseClientConfiguration } from '@core/client-configuration'

export function readAppConfiguration(): ClientConfiguration {
	// Expo inlines a variable only where it is written out as `process.env.NAME`.
	return parseClientConfiguration({
		EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
		EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
		EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL
	})
}
