/** The Expo CLI needs no account or network to bundle. */
export const EXPO_ENVIRONMENT = {
	EXPO_OFFLINE: '1',
	EXPO_NO_TELEMETRY: '1',
	EXPO_NO_TYPESCRIPT_SETUP: '1'
}
