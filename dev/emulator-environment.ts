import { LOOPBACK_HOST, getPorts } from './ports'

/** Keeps Google's libraries off the cloud metadata address: the inbox answers a probe with 404. */
export function getMetadataEnvironment(): Record<string, string> {
	return {
		METADATA_SERVER_DETECTION: 'none',
		GCE_METADATA_HOST: `${LOOPBACK_HOST}:${getPorts().inbox}`
	}
}

/** The Admin SDK finds the emulators only through these variables. */
export function getEmulatorEnvironment(): Record<string, string> {
	const ports = getPorts()
	return {
		...getMetadataEnvironment(),
		FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
		FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`
	}
}
