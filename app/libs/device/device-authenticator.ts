export interface DeviceAuthenticator {
	/** Whether the device has a passcode, which biometrics also require. */
	isAvailable(): Promise<boolean>
	/** Resolves to false when the user cancels or fails. */
	authenticateUser(promptMessage: string): Promise<boolean>
}
